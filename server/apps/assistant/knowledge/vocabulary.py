"""The English word lists of the rule-based assistant. PostgreSQL supplies the stemmer and the stop words."""

PRICE_TERM = "price"
TIME_TERM = "time"
LOCATION_TERM = "location"
DURATION_TERM = "duration"

# Regular expressions over normalized text, each replaced by one word.
PHRASES = {
    r"how much(?! (?:time|notice))": PRICE_TERM,
    r"how long": DURATION_TERM,
    r"what time|when": TIME_TERM,
    r"where": LOCATION_TERM,
    r"how old": "age",
    r"how big|how many (?:people|others)": "size",
    r"show up": "arrive",
    r"let me in": "join",
    r"run out": "expire",
    r"on hold": "freeze",
    r"dress code": "wear",
    r"end(?= my)": "cancel",
    r"good (?:morning|afternoon|evening)": "hello",
}

# The first word of a group stands for the others.
SYNONYM_GROUPS = [
    "price cost rate",
    "time hour date",
    "location address",
    "class session lesson group",
    "membership subscription",
    "cancel terminate",
    "freeze pause",
    "open close",
    "join attend come",
    "pay payment",
    "buy sell",
    "expire expiry",
    "pregnant pregnancy",
    "teach taught",
    "park car",
    "pack credit",
    "10 ten",
]

# PostgreSQL's stop words that change the meaning of a question.
SIGNIFICANT_STOP_WORDS = {"before", "after", "why", "who", "under"}


def parse_words(text: str) -> set[str]:
    return set(text.split())


# Words that carry no topic, in addition to PostgreSQL's stop words.
FILLER_WORDS = parse_words("""
    hi hello hey please pls plz thanks thank sorry ok okay yes also really still actually
    im id ive ill whats theres u ur r would could might may must shall
    like want need know wonder wondering ask tell question possible get got
    guys studio exactly anything something anywhere somewhere along sure tips
    required mandatory suitable policy happens
""")

# Words that many of a studio's questions could contain. They count for less than the others.
GENERIC_WORDS = {TIME_TERM, LOCATION_TERM} | parse_words("""
    class join take give put use offer bring arrive accept method special nearby limit
""")

# Words that can surround the name of a class in a request to book it or for its price.
CATALOGUE_WORDS = {PRICE_TERM, "send", "pay", "interested", "list"}

# Words that address the assistant in a member's instruction and name no topic.
INSTRUCTION_WORDS = parse_words("""
    offer suggest recommend mention explain say share give remind answer reply respond send let
    customer client info information details friendly polite politely kindly brief briefly
""")
