"""Training examples for the skin network: single pieces on grey, as the product cuts them out."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass, replace
from pathlib import Path

import cv2
import numpy as np

from .natural_marks import paint_blush, paint_glare, paint_tuber_skin
from .noise import log_uniform, rephotograph, shift_colour, smooth_noise, to_bytes
from .outlined import SCENE_SOURCE, UNSURE, Outlined
from .painted_faults import FAULT_TYPES, Generator, fault_shape, paint_fault, relight
from .photos import resize

# These three match packages/assay/src/skin/cut-out.ts.
CUT_OUT_PX = 140
FRAME_OVER_PIECE = 1.08
GREY = 128

SHARES_FILE = Path(__file__).parent.parent / "defect-shares.csv"
LEAST_PIECE_AREA_PX = 450
# Per source: the most pieces taken from one photo, and how often each is repeated when sound and when painted.
SOUND_USES = {
    "fruitnet_100px": (3, 2, 2),
    "grocery_piles": (5, 1, 0.7),
    "lemon_defect_examples": (1, 10, 20),
    "lemon_good_bad": (1, 3, 4),
    "mango_ripe_unripe": (2, 2, 2),
    "tomato_fgrade": (1, 4, 4),
    "vegnet": (3, 2, 2),
    SCENE_SOURCE: (6, 1, 0.35),
}
REPEATS_OF_ESTIMATED_PIECE = 7
ROUND_COMMODITIES = {"apple", "lemon", "lime", "mango", "orange", "potato", "tomato", "guava"}


@dataclass
class CutOut:
    pixels: np.ndarray
    mask: np.ndarray
    key: str
    # Every source that gave it pixels, so that a source can be held out whole.
    sources: tuple[str, ...]
    commodity: str
    # The side of the square in the photo that it came from, which bounds its detail.
    native_px: int
    # An exact mask of faults, or else an estimate of their share. With neither, all we know is that it has some.
    faults: np.ndarray | None = None
    share: float | None = None
    fault_type: str = ""
    is_painted: bool = False


def make_cut_outs(pictures: list[Outlined], rng: Generator) -> Iterator[CutOut]:
    with SHARES_FILE.open() as rows:
        estimates = {row["photo"]: (int(row["defect_pct"]) / 100, row["type"]) for row in csv.DictReader(rows)}
    # FruitNet has some greyscale copies, which would teach that grey skin is sound.
    pictures = [picture for picture in pictures if np.ptp(picture.pixels[::8, ::8], axis=2).mean() > 2]
    donors = []
    for picture in pictures:
        if picture.condition == "defective" and picture.source != SCENE_SOURCE:
            for piece in defective_pieces(picture, estimates.get(picture.key), rng):
                if (piece.share or 0) >= 0.7 and piece.mask.mean() > 0.45:
                    donors.append(piece)
                yield photograph(piece, rng)
    for picture in pictures:
        if picture.condition == "sound" or picture.source == SCENE_SOURCE:
            yield from (photograph(piece, rng) for piece in sound_and_painted_pieces(picture, donors, rng))
        yield from (photograph(piece, rng) for piece in background_patches(picture, rng))


def defective_pieces(picture: Outlined, estimate: tuple[float, str] | None, rng: Generator) -> Iterator[CutOut]:
    numbers = largest_first(picture)
    if estimate and estimate[0] > 0 and numbers:
        for _ in range(REPEATS_OF_ESTIMATED_PIECE):
            piece = cut_out(picture, picture.pieces == numbers[0], rng)
            yield replace(piece, share=estimate[0], fault_type=estimate[1])
    # FGrade's label is age, and half of its old tomatoes show nothing.
    elif not estimate and picture.source != "tomato_fgrade":
        yield from (cut_out(picture, picture.pieces == number, rng) for number in numbers[:2] * 2)


def sound_and_painted_pieces(picture: Outlined, donors: list[CutOut], rng: Generator) -> Iterator[CutOut]:
    most_pieces, sound_repeats, painted_repeats = SOUND_USES[picture.source]
    for number in rng.permutation(largest_first(picture)[: 2 * most_pieces])[:most_pieces]:
        for repeat in range(sound_repeats + rng.poisson(painted_repeats)):
            piece = cut_out(picture, picture.pieces == number, rng)
            if piece.faults is None:
                piece.faults = np.zeros(piece.mask.shape, np.uint8)
            if not piece.faults.any():
                piece = add_natural_marks(piece, rng)
            if repeat >= sound_repeats and not piece.faults.any():
                piece = (
                    graft(piece, donors[rng.integers(len(donors))], rng) if rng.random() < 0.25 else paint(piece, rng)
                )
            if piece.faults.any() and not piece.fault_type:
                piece.fault_type = FAULT_TYPES[np.bincount(piece.faults.ravel())[1:].argmax()]
            yield piece


def background_patches(picture: Outlined, rng: Generator) -> Iterator[CutOut]:
    """Piece-shaped patches of hands, tables, cards and cartons, which the network learns to turn away."""
    height, width = picture.pieces.shape
    for _ in range(6 if picture.commodity == "none" else int(rng.random() < 0.6)):
        size_px = log_uniform(rng, 0.1, 0.5) * min(height, width)
        centre = (rng.uniform(0, width), rng.uniform(0, height))
        ellipse = (centre, (size_px, size_px * rng.uniform(0.5, 1)), rng.uniform(0, 180))
        mask = cv2.ellipse(np.zeros((height, width), np.uint8), ellipse, 1, -1) > 0
        if not picture.pieces[mask].any():
            yield replace(cut_out(picture, mask, rng), commodity="none", faults=None)


def largest_first(picture: Outlined) -> list[int]:
    areas = np.bincount(picture.pieces.ravel(), minlength=UNSURE)
    return sorted((n for n in picture.piece_numbers() if areas[n] >= LEAST_PIECE_AREA_PX), key=lambda n: -areas[n])


def cut_out(picture: Outlined, mask: np.ndarray, rng: Generator) -> CutOut:
    """The piece at a random angle, with an outline a little off, as the finder's will be."""
    points = cv2.findNonZero(mask.astype(np.uint8)).reshape(-1, 2)
    turn = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 360), 1)[:, :2] * [1, rng.choice([1, -1])]
    turned = points @ turn.T
    scale = CUT_OUT_PX / (FRAME_OVER_PIECE * np.ptp(turned, axis=0).max())
    offset = CUT_OUT_PX / 2 - scale * (turned.min(axis=0) + turned.max(axis=0)) / 2
    placing, size = np.hstack([scale * turn, offset[:, None]]), (CUT_OUT_PX, CUT_OUT_PX)

    source = cv2.GaussianBlur(picture.pixels, (3, 3), 0.3 / scale) if scale < 0.8 else picture.pixels
    pixels = cv2.warpAffine(source, placing, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    soft = cv2.GaussianBlur(cv2.warpAffine(mask.astype(np.float32), placing, size), (0, 0), 2.5)
    edge = (rng.uniform(0.3, 0.65) + 0.1 * smooth_noise(rng, CUT_OUT_PX, 5)).clip(0.1, min(0.8, 0.8 * soft.max()))
    piece = CutOut(pixels, soft > edge, picture.key, (picture.source,), picture.commodity, round(CUT_OUT_PX / scale))
    if picture.defects is not None:
        piece.faults = cv2.warpAffine(picture.defects * mask, placing, size, flags=cv2.INTER_NEAREST)
    return piece


def add_natural_marks(piece: CutOut, rng: Generator) -> CutOut:
    if piece.commodity not in ROUND_COMMODITIES:
        return piece
    choice = rng.random()
    if choice < (0.5 if piece.commodity == "potato" else 0.14):
        pixels = paint_tuber_skin(piece.pixels, piece.mask, rng)
        return replace(piece, pixels=pixels, commodity="potato", native_px=CUT_OUT_PX)
    if choice < 0.22:
        return replace(piece, pixels=paint_blush(piece.pixels, piece.mask, rng))
    if choice < 0.32:
        return replace(piece, pixels=paint_glare(piece.pixels, rng))
    return piece


def paint(piece: CutOut, rng: Generator) -> CutOut:
    pixels, faults = paint_fault(piece.pixels, piece.mask, rng)
    return replace(piece, pixels=pixels, faults=faults, is_painted=True)


def graft(piece: CutOut, donor: CutOut, rng: Generator) -> CutOut:
    """Real decay, from a piece that is decayed nearly all over, inside a painted outline."""
    inside = fault_shape("rot", piece.mask, rng)
    opacity = (0.5 + inside * log_uniform(rng, 3, 12)).clip(0, 1) * cv2.blur(np.float32(donor.mask), (9, 9)) ** 2
    decay = (donor.pixels + relight(donor.pixels.astype(np.float32), piece.pixels, piece.mask, glossy=False)) / 2
    pixels = to_bytes(piece.pixels + (decay - piece.pixels) * opacity[..., None])
    faults = ((opacity > 0.5) & piece.mask).astype(np.uint8)
    sources = piece.sources + donor.sources
    return replace(piece, pixels=pixels, faults=faults, fault_type=donor.fault_type, sources=sources, is_painted=True)


def photograph(piece: CutOut, rng: Generator) -> CutOut:
    pixels = piece.pixels
    if piece.is_painted and piece.native_px < CUT_OUT_PX:
        # Paint that is sharper than the skin under it would be found by its sharpness alone.
        pixels = resize(resize(pixels, piece.native_px, piece.native_px), CUT_OUT_PX, CUT_OUT_PX)
    pixels = shift_colour(pixels, rng.normal(0, 4), log_uniform(rng, 0.8, 1.2), 1)
    pixels = rephotograph(pixels, rng, strength=0.6)
    pixels[~piece.mask] = GREY
    return replace(piece, pixels=pixels)
