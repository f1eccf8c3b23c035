"""Measure the rule-based assistant on model-labelled messages. Add -s to see the figures."""

import csv
from collections import Counter
from pathlib import Path

import pytest

from apps.assistant.composing.types import NoReply, PaymentLinkReply
from apps.assistant.tests.factories import compose_for_text, create_class, create_learning

DATA_DIRECTORY = Path(__file__).with_name("evaluation")
MESSAGE_FILES = sorted(
    path for name in ("held_out", "tuning", "stress") for path in DATA_DIRECTORY.glob(f"*/{name}.tsv")
)
MAX_WRONG_SHARE = 0.02
# These files exceed MAX_WRONG_SHARE, as docs/assistant.md reports. Their measured counts must not rise.
KNOWN_WRONG_COUNTS = {
    "dance/held_out.tsv": 4,
    "climbing/stress.tsv": 4,
    "music/stress.tsv": 8,
    "pilates/stress.tsv": 3,
}


def read_rows(path):
    with path.open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="\t"))


def label_messages(studio, path):
    """Return each row of `path` with the label of the assistant's decision under `actual`."""
    studio.name = f"Northlight {path.parent.name.title()}"
    labels = {
        create_learning(studio, row["question"], row["answer"]).id: row["key"]
        for row in read_rows(path.with_name("learnings.tsv"))
    }
    labels |= {
        create_class(studio, row["title"], int(row["price_minor"])).id: f"offer:{row['title']}"
        for row in read_rows(path.with_name("classes.tsv"))
    }

    def get_label(decision):
        if isinstance(decision, NoReply):
            return "none"
        if isinstance(decision, PaymentLinkReply):
            return f"link:{decision.offer.title}"
        source_id = decision.learning.id if decision.learning else decision.offered_class_id
        return labels.get(source_id, "catalogue")

    return [{**row, "actual": get_label(compose_for_text(studio, row["text"]))} for row in read_rows(path)]


def count_outcomes(rows):
    counts = Counter(messages=len(rows), answerable=0, correct=0, wrong=0)
    for row in rows:
        counts["answerable"] += row["expected"] != "none"
        if row["actual"] != "none":
            counts["correct" if row["actual"] == row["expected"] else "wrong"] += 1
    return counts


def print_report(title, rows):
    lines = [f"\n{title}: {dict(count_outcomes(rows))}"]
    for category in sorted({row["category"] for row in rows}):
        lines.append(
            f"  {category}: {dict(count_outcomes([row for row in rows if row['category'] == category]))}"
        )
    print("\n".join(lines))  # noqa: T201


def print_errors(rows):
    for row in rows:
        if row["actual"] != row["expected"]:
            print(f"  expected {row['expected']}, got {row['actual']}: {row['text']}")  # noqa: T201


@pytest.mark.parametrize("path", MESSAGE_FILES, ids=lambda path: f"{path.parent.name}-{path.stem}")
def test_wrong_answer_count_stays_within_its_limit(studio, path):
    file_name = path.relative_to(DATA_DIRECTORY).as_posix()
    rows = label_messages(studio, path)

    print_report(file_name, rows)
    # Held-out messages are never printed: a vocabulary that is fitted to them would void the measurement.
    if path.stem != "held_out":
        print_errors(rows)
    wrong_count = count_outcomes(rows)["wrong"]
    max_wrong_count = KNOWN_WRONG_COUNTS.get(file_name, MAX_WRONG_SHARE * len(rows))
    assert wrong_count <= max_wrong_count
