from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations

# The same folding as the app's foldText, which highlights the matches. The ICU collation makes lower()
# independent of the database's locale.
CREATE_FUNCTION = r"""
CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN replace(replace(replace(
    translate(
        regexp_replace(
            lower(normalize(value, NFKD) COLLATE "und-x-icu"),
            '[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]', '', 'g'
        ),
        U&'øłđ\0131ς\2019', U&'oldi\03C3'''
    ),
    'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe') COLLATE "default"
"""


class Migration(migrations.Migration):
    dependencies = [("contacts", "0001_initial")]

    operations = [
        TrigramExtension(),
        migrations.RunSQL(CREATE_FUNCTION, reverse_sql="DROP FUNCTION fold_search_text"),
    ]
