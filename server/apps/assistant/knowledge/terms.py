"""Reduce text to terms: the stems of its topic words, with synonyms merged."""

import re
import unicodedata
from collections.abc import Iterable
from difflib import get_close_matches
from functools import cache

from django.db import connection

from apps.assistant.knowledge import vocabulary

Terms = frozenset[str]

GENERIC_TERM_WEIGHT = 0.25
MIN_CORRECTABLE_LENGTH = 4
# Accepts one transposition in six letters, but not one substitution in five.
MIN_SPELLING_SIMILARITY = 0.82
SYNONYM_WORDS = {word: group.split() for group in vocabulary.SYNONYM_GROUPS for word in group.split()}


def normalize_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents, apostrophes or punctuation."""
    characters = unicodedata.normalize("NFKD", re.sub("['’`]", "", text.casefold()))
    unaccented = "".join(character for character in characters if not unicodedata.combining(character))
    return " ".join(re.findall(r"[^\W_]+", unaccented))


def split_words(text: str) -> list[str]:
    text = normalize_text(text)
    for pattern, word in vocabulary.PHRASES.items():
        text = re.sub(rf"\b(?:{pattern})\b", word, text)
    return text.split()


def stem_words(words: Iterable[str]) -> dict[str, str]:
    """Map each word to its stem. Stop words are left out."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT word, ts_lexize('english_stem', word) FROM unnest(%s::text[]) AS word", [list(set(words))]
        )
        rows = cursor.fetchall()
    return {
        word: stems[0] if stems else word
        for word, stems in rows
        if stems or word in vocabulary.SIGNIFICANT_STOP_WORDS
    }


@cache
def get_synonym_terms() -> dict[str, str]:
    """Map the stem of each word with synonyms to the first word of its group."""
    return {stem: SYNONYM_WORDS[word][0] for word, stem in stem_words(SYNONYM_WORDS).items()}


def extract_term_lists(texts: list[str]) -> list[list[str]]:
    """Return the terms of each of `texts` in their order, in one query."""
    word_lists = [split_words(text) for text in texts]
    stems = stem_words({word for words in word_lists for word in words} - vocabulary.FILLER_WORDS)
    synonym_terms = get_synonym_terms()
    return [
        [synonym_terms.get(stems[word], stems[word]) for word in words if word in stems]
        for words in word_lists
    ]


def extract_terms(texts: list[str]) -> list[Terms]:
    return [frozenset(terms) for terms in extract_term_lists(texts)]


@cache
def get_generic_terms() -> Terms:
    return extract_terms([" ".join(vocabulary.GENERIC_WORDS)])[0]


def weigh_terms(terms: Terms) -> float:
    return sum(GENERIC_TERM_WEIGHT if term in get_generic_terms() else 1 for term in terms)


def correct_spelling(text: str, reference_texts: Iterable[str]) -> str:
    """Return the words of `text`, each misspelling of a word of `reference_texts` replaced by that word."""
    known_words = {word for reference in reference_texts for word in normalize_text(reference).split()}
    known_words |= vocabulary.FILLER_WORDS | vocabulary.GENERIC_WORDS | SYNONYM_WORDS.keys()

    def correct_word(word: str) -> str:
        if word in known_words or len(word) < MIN_CORRECTABLE_LENGTH or not word.isalpha():
            return word
        options = [known for known in known_words if known[0] == word[0] and abs(len(known) - len(word)) <= 1]
        return next(iter(get_close_matches(word, options, 1, MIN_SPELLING_SIMILARITY)), word)

    return " ".join(correct_word(word) for word in split_words(text))
