from dev.seed.context import SeedContext


def seed_media(context: SeedContext) -> None:
    pass
