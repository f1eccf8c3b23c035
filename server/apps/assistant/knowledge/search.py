from uuid import UUID

from django.contrib.postgres.search import SearchQuery, SearchRank, TrigramSimilarity
from django.db.models import ExpressionWrapper, F, FloatField, QuerySet

from apps.assistant.knowledge.spelling import correct_spelling
from apps.assistant.knowledge.terms import extract_terms, normalize_text, replace_phrases
from apps.assistant.knowledge.vocabulary import (
    FILLER_WORDS,
    FORM_WORDS,
    GENERIC_WORDS,
    KNOWN_WORDS,
    SYNONYM_WORDS,
)
from apps.assistant.models import MAX_QUESTION_LENGTH, Learning
from apps.core.compiled_queries import compile_query
from apps.payments.models import ClassOffer
from apps.payments.queries import query_classes

MAX_RESULT_COUNT = 30


def list_search_words(text: str) -> list[str]:
    """Return the words of `text` as typed and as corrected, and their synonyms."""
    corrected = correct_spelling(text, KNOWN_WORDS)
    [terms] = extract_terms([corrected])
    synonyms = [word for term in terms - GENERIC_WORDS - FORM_WORDS for word in SYNONYM_WORDS.get(term, [])]
    return sorted(
        {*normalize_text(text).split(), *replace_phrases(corrected).split(), *synonyms}
        - FILLER_WORDS
        - FORM_WORDS
    )


@compile_query()
def rank_learnings(*, studio_id: UUID, text: str, search_text: str, word_count: int) -> QuerySet[Learning]:
    query = SearchQuery(search_text, search_type="websearch", config="english")
    # ts_rank divides by the number of words, which would let the trigrams of function words decide.
    full_text_rank = SearchRank(F("search_vector"), query) * word_count
    rank = ExpressionWrapper(full_text_rank, FloatField()) + TrigramSimilarity("question", text)
    learnings = Learning.for_studio(studio_id).filter(status=Learning.Status.APPROVED)
    return learnings.order_by(rank.desc(), "id")[:MAX_RESULT_COUNT]


def search_learnings(studio_id: UUID, text: str) -> list[Learning]:
    """Return the studio's approved learnings that are nearest to `text`, by full text and trigram rank."""
    text = text[-MAX_QUESTION_LENGTH:]
    words = list_search_words(text)
    return rank_learnings(
        studio_id=studio_id, text=text, search_text=" or ".join(words), word_count=len(words)
    )


@compile_query()
def list_classes(*, studio_id: UUID) -> QuerySet[ClassOffer]:
    return query_classes(studio_id)
