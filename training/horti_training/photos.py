"""The public training photos and what their publishers say about each."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np

Condition = Literal["sound", "defective", "unknown"]

# In the order of COMMODITY_IDS in packages/assay/src/types.ts.
COMMODITIES = (
    *("apple", "avocado", "banana", "bell_pepper", "black_pepper", "chilli", "garlic", "ginger"),
    *("lemon", "lime", "mango", "onion", "orange", "papaya", "potato", "tomato"),
)

# Labels in between (FGrade's 4 to 7) stay unknown. Shop produce and the mangoes were on sale, so count as sound.
SOUND_LABELS = {"good", "good_quality", "ripe", "unripe", "freshness_1", "freshness_2", "freshness_3"}
SOUND_LABELS |= {"healthy", "greening", "pedicel"}
DEFECTIVE_LABELS = {"bad", "bad_quality", "old", "dried", "damaged", "freshness_8", "freshness_9", "freshness_10"}
DEFECTIVE_LABELS |= {"blemish", "illness", "gangrene", "mould"}

# Every nth photo of a source is used. Most sources are bursts of near-identical shots, so little is lost.
SOURCE_STRIDES = {
    "fruitnet_100px": 2,
    "grocery_piles": 2,
    "lemon_defect_examples": 1,
    "lemon_good_bad": 3,
    "mango_ripe_unripe": 2,
    "tomato_fgrade": 2,
    "vegnet": 2,
}


@dataclass(frozen=True)
class Photo:
    source: str
    path: Path
    commodity: str
    label: str

    @property
    def key(self) -> str:
        return f"{self.source}-{self.path.stem}"

    @property
    def has_produce(self) -> bool:
        return self.commodity != "none"

    @property
    def is_worth_outlining(self) -> bool:
        """A shop bin takes SAM seconds, so only a fifth of those that the exchange does not trade are outlined."""
        if self.source == "grocery_piles" and self.commodity not in COMMODITIES:
            return self.has_produce and int(self.path.stem) % 10 == 0
        return self.has_produce

    @property
    def condition(self) -> Condition:
        if self.label in DEFECTIVE_LABELS:
            return "defective"
        return "sound" if self.label in SOUND_LABELS or self.source == "grocery_piles" else "unknown"

    def read(self) -> np.ndarray:
        return read_rgb(self.path)


def list_photos(folder: Path) -> list[Photo]:
    """Reads `folder/train` only. The photos under `measure` are never opened by training."""
    photos = []
    for source, stride in SOURCE_STRIDES.items():
        root = folder / "train" / source
        with (root / "labels.csv").open() as labels:
            rows = list(csv.DictReader(labels))[::stride]
        photos += [Photo(source, root / row["file"], row["commodity"], row["label"]) for row in rows]
    return photos


def read_rgb(path: Path) -> np.ndarray:
    return cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)


def resize(pixels: np.ndarray, width: int, height: int) -> np.ndarray:
    shrinking = width < pixels.shape[1]
    return cv2.resize(pixels, (width, height), interpolation=cv2.INTER_AREA if shrinking else cv2.INTER_CUBIC)
