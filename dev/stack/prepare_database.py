"""Check that PostgreSQL and Redis are up, and create the database of DATABASE_URL if it is missing."""

import argparse
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_postgres(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is not reachable. Start it, or set DATABASE_URL.\n{error}")


def connect_to_redis(redis_url: str) -> redis.Redis:
    client = redis.Redis.from_url(redis_url)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL.\n{error}")
    return client


def prepare_database(*, should_reset: bool) -> None:
    database_url = os.environ["DATABASE_URL"]
    name = str(conninfo_to_dict(database_url)["dbname"])
    with connect_to_postgres(database_url) as connection:
        redis_client = connect_to_redis(os.environ["REDIS_URL"])
        if should_reset:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
            redis_client.flushdb()
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(sql.Identifier(name))
            )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    prepare_database(should_reset=parser.parse_args().reset)
