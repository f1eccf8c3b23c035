"""Measure the rule-based assistant on model-labelled messages. Add -s to see the figures."""

import csv
from collections import Counter
from pathlib import Path

import pytest

from apps.assistant.composing.types import NoReply, PaymentLinkReply
from apps.assistant.tests.factories import compose_for_text, create_class, create_learning

DATA_DIRECTORY = Path(__file__).with_name("evaluation")
MESSAGE_FILE_NAMES = ["held_out.tsv", "tuning.tsv"]
CLASS_PRICES = {
    "Trial class": 2500,
    "Mat Pilates": 1600,
    "Reformer Flow": 2800,
    "Private session": 6500,
    "10-class pack": 22000,
}
MAX_WRONG_SHARE = 0.02


def read_rows(file_name):
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="\t"))


def label_messages(studio, rows):
    """Return each row with the label of the assistant's decision under `actual`."""
    labels = {
        create_learning(studio, row["question"], row["answer"]).id: row["key"]
        for row in read_rows("learnings.tsv")
    }
    labels |= {
        create_class(studio, title, price).id: f"offer:{title}" for title, price in CLASS_PRICES.items()
    }

    def get_label(decision):
        if isinstance(decision, NoReply):
            return "none"
        if isinstance(decision, PaymentLinkReply):
            return f"link:{decision.offer.title}"
        source_id = decision.learning.id if decision.learning else decision.offered_class_id
        return labels.get(source_id, "catalogue")

    return [{**row, "actual": get_label(compose_for_text(studio, row["text"]))} for row in rows]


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


@pytest.mark.parametrize("file_name", MESSAGE_FILE_NAMES)
def test_at_most_2_percent_of_messages_get_a_wrong_answer(studio, file_name):
    rows = label_messages(studio, read_rows(file_name))

    print_report(file_name, rows)
    # Held-out messages are never printed: a vocabulary that is fitted to them would void the measurement.
    if file_name == "tuning.tsv":
        print_errors(rows)
    wrong_count, max_wrong_count = count_outcomes(rows)["wrong"], MAX_WRONG_SHARE * len(rows)
    assert wrong_count <= max_wrong_count
