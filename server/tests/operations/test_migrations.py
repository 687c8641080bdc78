import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from pydantic import SecretStr
from sqlalchemy import inspect, text

from awning.core.database import build_scoped_url
from awning.migrations.runner import MigrationError, migrate_database, require_migrated_database
from awning.models.base import Base
from awning.models.stores import Store


def test_migrations_match_the_models(database):
    with database.owner_engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_migrating_a_current_database_leaves_an_open_request_working(settings, database, factory):
    with database.begin_scoped_read(factory.admin.caller) as session:
        store = session.get_one(Store, factory.store.id)

        migrate_database(settings)

        session.refresh(store)
        assert store.name == factory.store.name


def test_migration_drops_a_view_without_a_policy(settings, database):
    scoped_schema = build_scoped_url(settings).database
    with database.owner_engine.begin() as connection:
        connection.execute(text(f"CREATE VIEW `{scoped_schema}`.users AS SELECT * FROM users"))

    migrate_database(settings)

    assert "users" not in inspect(database.owner_engine).get_view_names(scoped_schema)


def test_changed_scoped_password_requires_a_migration(settings):
    changed_settings = settings.model_copy(update={"scoped_database_password": SecretStr("another-password")})

    with pytest.raises(MigrationError, match="SCOPED_DATABASE_PASSWORD"):
        require_migrated_database(changed_settings)
