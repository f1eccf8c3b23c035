from uuid import UUID

from django.contrib.postgres.search import SearchQuery, SearchRank, TrigramSimilarity
from django.db.models import F

from apps.assistant.knowledge.terms import SYNONYM_WORDS, extract_terms, split_words
from apps.assistant.models import MAX_QUESTION_LENGTH, Learning
from apps.payments.models import ClassOffer

MAX_CANDIDATE_COUNT = 12


def search_learnings(studio_id: UUID, text: str) -> list[Learning]:
    """Return the studio's approved learnings that are nearest to `text`, by full text and trigram rank."""
    text = text[-MAX_QUESTION_LENGTH:]
    [terms] = extract_terms([text])
    words = {*split_words(text), *(synonym for term in terms for synonym in SYNONYM_WORDS.get(term, []))}
    query = SearchQuery(" or ".join(sorted(words)), search_type="websearch", config="english")
    rank = SearchRank(F("search_vector"), query) + TrigramSimilarity("question", text)
    learnings = Learning.for_studio(studio_id).filter(status=Learning.Status.APPROVED)
    return list(learnings.defer("search_vector").order_by(rank.desc(), "id")[:MAX_CANDIDATE_COUNT])


def list_classes(studio_id: UUID) -> list[ClassOffer]:
    return list(ClassOffer.for_studio(studio_id).order_by("price_minor", "title"))
