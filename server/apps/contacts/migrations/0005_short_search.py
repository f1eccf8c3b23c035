from django.contrib.postgres.indexes import GinIndex
from django.db import migrations

from apps.contacts.models import ShortSubstrings

CREATE_FUNCTION = """
CREATE FUNCTION list_short_substrings(value text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN string_to_array(value, NULL)
    || ARRAY(SELECT substr(value, start_index, 2) FROM generate_series(1, length(value) - 1) AS start_index)
"""


class Migration(migrations.Migration):
    dependencies = [("contacts", "0004_count_existing_leads")]

    operations = [
        migrations.RunSQL(CREATE_FUNCTION, reverse_sql="DROP FUNCTION list_short_substrings"),
        migrations.AddIndex(
            model_name="contact",
            index=GinIndex(ShortSubstrings("search_text"), fastupdate=False, name="contact_short_search"),
        ),
    ]
