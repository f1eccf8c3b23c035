from dev.seed.context import SeedContext


def seed_reply_tools(context: SeedContext) -> None:
    pass
