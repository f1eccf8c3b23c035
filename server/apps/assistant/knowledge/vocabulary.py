"""Load vocabulary.toml, which describes each list."""

import re
import tomllib
from pathlib import Path

PRICE_TERM = "price"
TIME_TERM = "time"
LOCATION_TERM = "location"
DURATION_TERM = "duration"
NECESSITY_TERM = "necessity"
CLASS_TERM = "class"

SOURCE = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def get_words(list_name: str) -> frozenset[str]:
    return frozenset(SOURCE[list_name].split())


FILLER_WORDS = get_words("filler_words")
SIGNIFICANT_STOP_WORDS = get_words("significant_stop_words")
DATE_WORDS = get_words("date_words")
GENERIC_WORDS = get_words("generic_words") | DATE_WORDS
FORM_WORDS = get_words("form_words")
SUBJECT_WORDS = get_words("subject_words") | DATE_WORDS
BROAD_WORDS = get_words("broad_words")
OPTIONAL_WORDS = get_words("optional_words")
PERSON_WORDS = get_words("person_words")
STATUS_WORDS = get_words("status_words")
CAUTION_WORDS = get_words("caution_words") | STATUS_WORDS
CATALOGUE_WORDS = get_words("catalogue_words")
CLASS_KIND_WORDS = get_words("class_kind_words")
INSTRUCTION_WORDS = get_words("instruction_words")

SYNONYM_WORDS = {word: group.split() for group in SOURCE["synonyms"] for word in group.split()}
CONTRAST_GROUPS = [frozenset(group.split()) for group in SOURCE["contrasts"]]
SUBTOPIC_WORDS = {topic: frozenset(words.split()) for topic, words in SOURCE["subtopics"].items()}
PHRASES = {re.compile(rf"\b(?:{pattern})\b"): words for pattern, words in SOURCE["phrases"].items()}

PHRASE_WORDS = re.findall(r"[a-z]{4,}", " ".join(SOURCE["phrases"]))
KNOWN_WORDS = get_words("common_words").union(
    FILLER_WORDS,
    GENERIC_WORDS,
    BROAD_WORDS,
    CAUTION_WORDS,
    PHRASE_WORDS,
    SYNONYM_WORDS,
    *SUBTOPIC_WORDS.values(),
)
