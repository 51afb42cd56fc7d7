"""Writes each trained network as ONNX, with the input and output names that the product uses."""

from pathlib import Path

import torch

from .backbone import PATCH_PX, TAPPED_BLOCKS, WIDTH
from .cut_outs import CUT_OUT_PX
from .finder import Finder
from .fitting import export
from .recogniser import Recogniser
from .skin import Skin


def write_finder(finder: Finder, target: Path) -> None:
    export(finder, {"pixels": torch.zeros(1, 160, 160, 3, dtype=torch.uint8)}, ["maps"], target, resizable=True)


def write_skin(skin: Skin, target: Path) -> None:
    patches = CUT_OUT_PX // PATCH_PX
    inputs = {
        "pixels": torch.zeros(1, CUT_OUT_PX, CUT_OUT_PX, 3, dtype=torch.uint8),
        "mask": torch.zeros(1, CUT_OUT_PX, CUT_OUT_PX, dtype=torch.uint8),
        "patches": torch.zeros(1, patches, patches, len(TAPPED_BLOCKS) * WIDTH),
        "earthy": torch.zeros(1),
    }
    export(skin, inputs, ["faults", "types"], target)


def write_recogniser(recogniser: Recogniser, target: Path) -> None:
    outputs = ["photo_is_produce", "piece_is_produce", "familiarity", "commodities"]
    export(recogniser, {"summary": torch.zeros(1, WIDTH)}, outputs, target)
