"""Correct typos against the vocabulary and the studio's own words. There is no dictionary."""

from collections.abc import Iterable
from difflib import get_close_matches

from apps.assistant.knowledge.terms import normalize_text
from apps.assistant.knowledge.vocabulary import KNOWN_WORDS, STATUS_WORDS

MIN_CORRECTABLE_LENGTH = 4
# Accepts one missing letter in five, but not one substitution in six: "change" is not "charge".
MIN_SPELLING_SIMILARITY = 0.84
MIN_COMPOUND_PART_LENGTH = 4


def collect_known_words(texts: Iterable[str]) -> frozenset[str]:
    return KNOWN_WORDS.union(*(normalize_text(text).split() for text in texts))


def find_transposition(word: str, known_words: frozenset[str]) -> str | None:
    options = (
        word[:index] + word[index + 1] + word[index] + word[index + 2 :] for index in range(len(word) - 1)
    )
    return next((option for option in options if option in known_words), None)


def find_similar_word(word: str, known_words: frozenset[str]) -> str | None:
    if len(word) < MIN_CORRECTABLE_LENGTH:
        return None
    options = [
        known
        for known in known_words
        # "expires" is not a misspelling of "expired".
        if known[0] == word[0] and abs(len(known) - len(word)) <= 1 and known not in STATUS_WORDS
    ]
    return next(iter(get_close_matches(word, options, 1, MIN_SPELLING_SIMILARITY)), None)


def split_compound(word: str, known_words: frozenset[str]) -> str | None:
    for index in range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1):
        if word[:index] in known_words and word[index:] in known_words:
            return f"{word[:index]} {word[index:]}"
    return None


def is_known(word: str, known_words: frozenset[str]) -> bool:
    """An inflection counts, so that "started" is not corrected to "starter"."""
    return any(word.removesuffix(suffix) in known_words for suffix in ("", "s", "d", "ed", "ing"))


def correct_word(word: str, known_words: frozenset[str]) -> str:
    if is_known(word, known_words) or not word.isalpha() or len(word) <= 2:
        return word
    return (
        find_transposition(word, known_words)
        or find_similar_word(word, known_words)
        or split_compound(word, known_words)
        or word
    )


def correct_spelling(text: str, known_words: frozenset[str]) -> str:
    """Return `text` normalized, with typos corrected and compounds spelled as in `known_words`."""
    words: list[str] = []
    for word in normalize_text(text).split():
        is_compound = words and words[-1] + word in known_words and not {words[-1], word} <= known_words
        words.append(words.pop() + word if is_compound else word)
    return " ".join(correct_word(word, known_words) for word in words)
