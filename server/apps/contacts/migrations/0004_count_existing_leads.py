from django.db import migrations

COUNT_EXISTING_LEADS = """
INSERT INTO contacts_stagecounter (id, created_at, studio_id, stage, lead_count)
SELECT gen_random_uuid(), now(), lead.studio_id, lead.stage, count(*)
FROM contacts_lead lead JOIN contacts_contact contact ON contact.id = lead.contact_id
WHERE NOT contact.archived
GROUP BY lead.studio_id, lead.stage
"""


class Migration(migrations.Migration):
    dependencies = [("contacts", "0003_search_and_stage_counters")]

    operations = [migrations.RunSQL(COUNT_EXISTING_LEADS, reverse_sql=migrations.RunSQL.noop)]
