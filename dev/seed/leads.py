from dev.seed.context import SeedContext


def seed_leads(context: SeedContext) -> None:
    pass
