"""Makes the models in packages/assay/models."""

import os

# Set before any of these libraries is imported: training reports to nobody.
os.environ["HF_HUB_DISABLE_TELEMETRY"] = "1"
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
