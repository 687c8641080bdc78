import pytest
from pydantic import ValidationError

from awning.core.settings import Settings


@pytest.mark.parametrize(
    "secret_key", ["short", "a" * 64, "password" * 4, "0123456789" * 4, "CHANGE-ME-before-going-to-production"]
)
def test_weak_secret_key_is_refused(settings, secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(_env_file=None, **dict(settings) | {"secret_key": secret_key})


def test_settings_representation_hides_secrets(settings):
    assert settings.secret_key.get_secret_value() not in repr(settings)
    assert settings.database_url not in repr(settings)
