"""The brand palettes and banner themes. The app bundles the same files."""

import json
from importlib.resources import files

PALETTES: dict[str, dict[str, str]] = json.loads((files("awning.core") / "data/palettes.json").read_bytes())
BANNER_GRADIENTS: dict[str, list[str]] = json.loads((files("awning.core") / "data/banner_gradients.json").read_bytes())
