"""Sample data. Importing this package sets Django up, so that its modules can import models."""

import django

django.setup()
