from dev.seed.context import SeedContext


def seed_learnings(context: SeedContext) -> None:
    pass
