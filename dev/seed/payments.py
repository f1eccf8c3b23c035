from dev.seed.context import SeedContext


def seed_payments(context: SeedContext) -> None:
    pass
