"""Pictures with a mask for each piece: model-labelled photos, and generated scenes with exact truth."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from .photos import Condition, Photo, read_rgb, resize
from .piece_labels import CURVED_COMMODITIES, SINGLE_PIECE_SOURCES, covers_little

# In `pieces` 0 is background, 1 to 254 are pieces, and this value is left out of every loss.
UNSURE = 255
SCENE_SOURCE = "scenes"


@dataclass
class Outlined:
    key: str
    source: str
    commodity: str
    condition: Condition
    pixels: np.ndarray
    pieces: np.ndarray
    # Only a scene has this: 0 for sound skin, else the number of the fault's type.
    defects: np.ndarray | None = None

    def piece_numbers(self) -> list[int]:
        return [int(number) for number in np.unique(self.pieces) if 0 < number < UNSURE]


def load_photos(photos: list[Photo], labels_folder: Path, produce_maps: dict[str, np.ndarray]) -> list[Outlined]:
    loaded = []
    for photo in photos:
        if photo.has_produce and not photo.is_worth_outlining:
            continue
        pixels = photo.read()
        scale = np.clip(max(pixels.shape), 200, 640) / max(pixels.shape)
        pixels = resize(pixels, round(pixels.shape[1] * scale), round(pixels.shape[0] * scale))
        pieces = np.zeros(pixels.shape[:2], np.uint8)
        if photo.has_produce:
            labels = cv2.imread(str(labels_folder / f"{photo.key}.png"), cv2.IMREAD_GRAYSCALE)
            pieces = cv2.resize(labels, pixels.shape[1::-1], interpolation=cv2.INTER_NEAREST_EXACT)
            mark_doubts(photo, pixels, pieces, cv2.resize(produce_maps[photo.key], pixels.shape[1::-1]))
        loaded.append(Outlined(photo.key, photo.source, photo.commodity, photo.condition, pixels, pieces))
    return loaded


def mark_doubts(photo: Photo, pixels: np.ndarray, pieces: np.ndarray, produce: np.ndarray) -> None:
    """Marks as unsure the pieces that SAM may have missed or made up."""
    is_bin = photo.source == "grocery_piles"
    is_compact = not is_bin and photo.commodity not in CURVED_COMMODITIES and photo.source != "mango_ripe_unripe"
    if is_compact and covers_little(2 * np.count_nonzero(pieces), produce):
        pieces[pieces > 0] = 0
    areas = np.bincount(pieces.ravel())
    if len(areas) > 1:
        doubtful = odd_ones_out(pixels, pieces, areas) if is_bin else np.flatnonzero(areas < 0.15 * areas[1:].max())
        pieces[np.isin(pieces, doubtful) & (pieces > 0)] = UNSURE
        if photo.source in SINGLE_PIECE_SOURCES:
            return
    missed = ((pieces == 0) & (produce > (0.3 if is_bin else 0.7))).astype(np.uint8)
    if len(areas) > 1 and photo.commodity != "chilli":
        # The produce map is coarse and spills over each edge. Only a gap wide enough to hold a piece is in doubt.
        gap_px = 7 if is_bin else max(pixels.shape) // 12
        missed = cv2.morphologyEx(missed, cv2.MORPH_OPEN, cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (gap_px,) * 2))
    pieces[missed > 0] = UNSURE


def odd_ones_out(pixels: np.ndarray, pieces: np.ndarray, areas: np.ndarray) -> np.ndarray:
    """Outlines in a shop bin that are unlike the rest in colour or size: crate walls, price tags and the next bin."""
    lab = cv2.cvtColor(pixels, cv2.COLOR_RGB2LAB).reshape(-1, 3).astype(np.float32) * [0.3, 1, 1]
    colours = np.stack([np.bincount(pieces.ravel(), channel) for channel in lab.T], axis=1) / areas.clip(1)[:, None]
    height, width = pieces.shape
    central = pieces[height // 4 : -height // 4, width // 4 : -width // 4]
    central = central[central > 0] if central.any() else pieces[pieces > 0]
    distances = np.linalg.norm(colours - np.median(colours[central], axis=0), axis=1)
    size_ratios = areas / np.median(areas[central])
    return np.flatnonzero((distances > 22) | (size_ratios > 3) | (size_ratios < 0.15))


def load_scenes(folder: Path) -> list[Outlined]:
    loaded = []
    for path in sorted(folder.glob("*.png")):
        pieces, skin, defects = cv2.split(read_rgb(path))
        # Stalks are no part of a piece's size or skin, but a calyx inside its outline is.
        stalks = (pieces > 0) & (cv2.morphologyEx(skin, cv2.MORPH_CLOSE, np.ones((9, 9), np.uint8)) == 0)
        _, groups = cv2.connectedComponents((stalks | (pieces == 0)).astype(np.uint8))
        pieces[stalks & np.isin(groups, np.unique(groups[pieces == 0]))] = 0
        condition = "defective" if defects.any() else "sound"
        pixels = read_rgb(path.with_suffix(".jpg"))
        loaded.append(Outlined(path.stem, SCENE_SOURCE, path.stem.split("-")[0], condition, pixels, pieces, defects))
    return loaded
