from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Start the functions at the same moment, each on its own connection, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def send_concurrently(requests):
    """Return the sorted status codes of the `requests`, which are functions that return a response."""
    return sorted(response.status_code for response in run_concurrently(requests))
