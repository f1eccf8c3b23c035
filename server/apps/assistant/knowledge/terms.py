"""Reduce text to terms: the stems of its topic words, with synonyms merged."""

import re
import unicodedata
from collections.abc import Iterable
from functools import cache, lru_cache
from itertools import groupby

from django.db import connection

from apps.assistant.knowledge import vocabulary

Terms = frozenset[str]


@lru_cache(maxsize=4096)
def normalize_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents, apostrophes or punctuation."""
    characters = unicodedata.normalize("NFKD", re.sub("['’`]", "", text.casefold()))
    unaccented = "".join(character for character in characters if not unicodedata.combining(character))
    return " ".join(re.findall(r"[^\W_]+", unaccented))


@lru_cache(maxsize=4096)
def replace_phrases(text: str) -> str:
    text = normalize_text(text)
    for pattern, replacement in vocabulary.PHRASES.items():
        text = " ".join(pattern.sub(f" {replacement} ", text).split())
    return text


@lru_cache(maxsize=20_000)
def fetch_stem(word: str) -> str | None:
    """Return the stem of `word` in PostgreSQL's English dictionary, or None for a stop word."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT (ts_lexize('english_stem', %s))[1]", [word])
        return cursor.fetchone()[0]


def stem_words(words: Iterable[str]) -> dict[str, str]:
    """Map each word to its stem. Stop words are left out."""
    stems = {word: fetch_stem(word) for word in words}
    return {
        word: stem if stem and word not in vocabulary.STATUS_WORDS else word
        for word, stem in stems.items()
        if stem or word in vocabulary.SIGNIFICANT_STOP_WORDS
    }


@cache
def get_synonym_terms() -> dict[str, str]:
    """Map the stem of each word with synonyms to the first word of its group."""
    return {
        stem: vocabulary.SYNONYM_WORDS[word][0] for word, stem in stem_words(vocabulary.SYNONYM_WORDS).items()
    }


def map_words_to_terms(words: Iterable[str]) -> dict[str, str]:
    """Filler and stop words are left out."""
    stems = stem_words(set(words) - vocabulary.FILLER_WORDS)
    return {word: get_synonym_terms().get(stem, stem) for word, stem in stems.items()}


def extract_term_groups(texts: list[str]) -> list[list[Terms]]:
    """Return the runs of adjacent terms: {cancel} and {private, class} in "cancel a private class"."""
    word_lists = [replace_phrases(text).split() for text in texts]
    terms = map_words_to_terms(word for words in word_lists for word in words)
    return [
        [
            frozenset(terms[word] for word in run)
            for is_term, run in groupby(words, terms.__contains__)
            if is_term
        ]
        for words in word_lists
    ]


def extract_terms(texts: list[str]) -> list[Terms]:
    """Return the terms of each of `texts`."""
    return [frozenset().union(*groups) for groups in extract_term_groups(texts)]


@cache
def get_vocabulary_terms(words: frozenset[str]) -> Terms:
    """Return the terms of a list of the vocabulary."""
    return frozenset(map_words_to_terms(words).values())
