"""Training pictures for the piece finder: views of outlined pictures, and real cut-outs laid on new grounds."""

from collections import defaultdict
from dataclasses import dataclass

import cv2
import numpy as np

from .noise import log_uniform, rephotograph, shift_colour, smooth_noise, to_bytes
from .outlined import SCENE_SOURCE, UNSURE, Outlined
from .painted_faults import paint_fault
from .photos import resize
from .piece_labels import CURVED_COMMODITIES

SIDE_PX = 160
# The square root of a piece's area. The product rescales each photo to the middle of this range.
PIECE_SIZES_PX = (20, 110)
STAMP_PX = 112
VIEW_SHARES = {
    "grocery_piles": 0.26,
    SCENE_SOURCE: 0.24,
    "fruitnet_100px": 0.2,
    "vegnet": 0.14,
    "lemon_good_bad": 0.06,
    "mango_ripe_unripe": 0.07,
    "tomato_fgrade": 0.02,
    "lemon_defect_examples": 0.01,
}


@dataclass
class Stamp:
    pixels: np.ndarray
    mask: np.ndarray


class Collages:
    def __init__(self, pictures: list[Outlined], rng: np.random.Generator) -> None:
        self.rng = rng
        self.by_source: dict[str, list[tuple[Outlined, float]]] = defaultdict(list)
        stamps: dict[str, list[Stamp]] = defaultdict(list)
        self.grounds = [picture for picture in pictures if picture.commodity == "none"]
        for picture in pictures:
            numbers = picture.piece_numbers()
            if numbers:
                areas = np.bincount(picture.pieces.ravel())[numbers]
                entry = (picture, float(np.sqrt(np.quantile(areas, 0.7))))
                # Long shapes are the hardest, and only the scenes outline them reliably.
                is_long = picture.source == SCENE_SOURCE and picture.commodity in CURVED_COMMODITIES
                self.by_source[picture.source] += [entry] * (5 if is_long else 1)
                largest = [numbers[index] for index in np.argsort(-areas)[:3]]
                stamps[picture.commodity] += filter(None, (cut_stamp(picture, number) for number in largest))
        self.stamps = [group for group in stamps.values() if len(group) >= 25]

    def draw(self) -> tuple[np.ndarray, np.ndarray]:
        """A picture and its piece numbers."""
        rng = self.rng
        choice = rng.random()
        if choice < 0.07:
            pixels, pieces = self.ground(), np.zeros((SIDE_PX, SIDE_PX), np.uint8)
        elif choice < 0.55:
            pixels, pieces = self.collage()
        else:
            group = self.by_source[str(rng.choice(list(VIEW_SHARES), p=list(VIEW_SHARES.values())))]
            picture, size_px = group[rng.integers(len(group))]
            pixels, pieces = view(picture, min(2.2, log_uniform(rng, *PIECE_SIZES_PX) / size_px), rng)
        pixels = shift_colour(pixels, rng.normal(0, 7), log_uniform(rng, 0.6, 1.25), 1)
        return rephotograph(pixels, rng), pieces

    def ground(self) -> np.ndarray:
        rng = self.rng
        if rng.random() < 0.3:
            picture = self.grounds[rng.integers(len(self.grounds))]
            pixels, _ = view(picture, log_uniform(rng, 0.45, 1.5), rng)
        else:
            tone = rng.choice([20, 70, 130, 200, 235, 265]) * np.exp(rng.normal(0, rng.choice([0.02, 0.1, 0.45]), 3))
            texture = smooth_noise(rng, SIDE_PX, log_uniform(rng, 1, 40), 3) * log_uniform(rng, 0.01, 0.2)
            pixels = to_bytes(tone * (1 + texture[..., None]))
        if rng.random() < 0.2:
            draw_dish(pixels, rng.uniform(40, 120, 2), rng.uniform(90, 260), rng)
        for _ in range(rng.choice([0, 0, 1, 3])):
            draw_clutter(pixels, rng)
        return pixels

    def collage(self) -> tuple[np.ndarray, np.ndarray]:
        rng = self.rng
        canvas, pieces = self.ground().astype(np.float32), np.zeros((SIDE_PX, SIDE_PX), np.uint8)
        group = self.stamps[rng.integers(len(self.stamps))]
        size_px = log_uniform(rng, *PIECE_SIZES_PX) * 1.25
        most_overlap = rng.choice([0.0, 0.03, 0.1, 0.35])
        tint = (0, 1, 1) if rng.random() < 0.6 else (rng.normal(0, 15), rng.uniform(0.3, 1), rng.uniform(0.35, 1.1))
        shadow_shift = np.hstack([np.eye(2), rng.normal(0, log_uniform(rng, 0.04, 0.22) * size_px, (2, 1))])
        shadow_blur_px = int(log_uniform(rng, 0.03, 0.25) * size_px) + 1
        # Light that bounces off the piece and the room tints its shadow, mostly warm.
        shadow = np.float32(1 - rng.uniform(0.2, 1) ** np.exp(rng.normal(0.15, 0.2) * np.array([-1, 0, 1.3])))
        fault_chance = rng.choice([0, 0.5, 1])
        for number in range(1, int(log_uniform(rng, 0.15, 3.5) * (SIDE_PX / size_px) ** 2) + 2):
            stamp = group[rng.integers(len(group))]
            placing = cv2.getRotationMatrix2D((STAMP_PX / 2,) * 2, rng.uniform(0, 360), 1)
            placing[:, 2] -= STAMP_PX / 2
            placing *= size_px / STAMP_PX * np.exp(rng.normal(0, 0.15) + rng.normal(0, 0.1, (2, 1)))
            margin = min(size_px / 3, 60)
            placing[:, 2] += rng.uniform(margin, SIDE_PX - margin, 2) if number == 1 else rng.uniform(0, SIDE_PX, 2)
            alpha = cv2.warpAffine(stamp.mask.astype(np.float32), placing, (SIDE_PX, SIDE_PX))
            covered = alpha > 0.5
            if np.count_nonzero(pieces[covered]) > most_overlap * np.count_nonzero(covered):
                continue
            skin = shift_colour(stamp.pixels, *tint)
            if size_px > 40 and rng.random() < fault_chance:
                skin, _ = paint_fault(skin, stamp.mask, rng)
            skin = cv2.warpAffine(cv2.GaussianBlur(skin, (0, 0), 0.4 * STAMP_PX / size_px), placing, (SIDE_PX, SIDE_PX))
            cast = cv2.warpAffine(alpha, shadow_shift, (SIDE_PX, SIDE_PX))
            canvas *= 1 - shadow * (cv2.blur(cast, (shadow_blur_px,) * 2) * np.where(pieces, 0.4, 1))[..., None]
            canvas = cv2.blendLinear(skin.astype(np.float32), canvas, alpha, 1 - alpha)
            pieces[covered] = number
        return to_bytes(canvas), pieces


def cut_stamp(picture: Outlined, number: int) -> Stamp | None:
    """The piece alone in a square, if it is large enough and not cut off."""
    mask = (picture.pieces == number).astype(np.uint8)
    x, y, width, height = cv2.boundingRect(mask)
    is_cut = min(x, y) == 0 or x + width == mask.shape[1] or y + height == mask.shape[0]
    if (is_cut and picture.source != "tomato_fgrade") or max(width, height) < 44:
        return None
    scale = 0.96 * STAMP_PX / max(width, height)
    offset = [STAMP_PX / 2 - scale * (x + width / 2), STAMP_PX / 2 - scale * (y + height / 2)]
    placing = np.array([[scale, 0, offset[0]], [0, scale, offset[1]]])
    soft = cv2.GaussianBlur(cv2.warpAffine(mask * 255, placing, (STAMP_PX, STAMP_PX)), (0, 0), 1.2)
    if np.count_nonzero(soft > 150) < 300:
        return None
    pixels = cv2.warpAffine(picture.pixels, placing, (STAMP_PX, STAMP_PX), borderMode=cv2.BORDER_REPLICATE)
    return Stamp(pixels, soft > 150)


def view(picture: Outlined, scale: float, rng: np.random.Generator) -> tuple[np.ndarray, np.ndarray]:
    """A random square of the rescaled picture. A small picture is padded with its edge, as the product pads it."""
    scale = max(scale, 0.6 * SIDE_PX / max(picture.pieces.shape))
    width, height = (round(side * scale * np.exp(rng.normal(0, 0.06))) for side in picture.pieces.shape[::-1])
    layers = [
        resize(picture.pixels, width, height),
        cv2.resize(picture.pieces, (width, height), interpolation=cv2.INTER_NEAREST_EXACT),
    ]
    found = np.argwhere((layers[1] > 0) & (layers[1] < UNSURE))
    centre = found[rng.integers(len(found))] if len(found) and rng.random() < 0.6 else rng.integers((height, width))
    top, left = np.clip(centre - SIDE_PX // 2, 0, np.maximum(0, (height - SIDE_PX, width - SIDE_PX)))
    pixels, pieces = (layer[top : top + SIDE_PX, left : left + SIDE_PX] for layer in layers)
    rows, columns = SIDE_PX - pieces.shape[0], SIDE_PX - pieces.shape[1]
    padding = (rows // 2, rows - rows // 2, columns // 2, columns - columns // 2)
    pixels = cv2.copyMakeBorder(pixels, *padding, cv2.BORDER_REPLICATE)
    padded = np.where(cv2.copyMakeBorder(pieces, *padding, cv2.BORDER_REPLICATE) > 0, UNSURE, 0).astype(np.uint8)
    padded[padding[0] : padding[0] + pieces.shape[0], padding[2] : padding[2] + pieces.shape[1]] = pieces
    turns, mirror = rng.integers(4), rng.choice([1, -1])
    return tuple(np.ascontiguousarray(np.rot90(layer, turns)[::mirror]) for layer in (pixels, padded))


def draw_dish(pixels: np.ndarray, centre: np.ndarray, size_px: float, rng: np.random.Generator) -> None:
    """A plate, a bowl or a coin: round and shaded like a fruit, but flat."""
    rows, columns = np.mgrid[:SIDE_PX, :SIDE_PX]
    radius = np.hypot(columns - centre[0], rows - centre[1]) / (size_px / 2)
    rings = np.interp(radius, (0, 0.6, 0.7, 0.75, 0.95, 1), 1 - rng.uniform(0, 0.25, 6))
    shading = rings * (1 + rng.uniform(0, 0.1) * smooth_noise(rng, SIDE_PX, 3))
    colour = rng.uniform(130, 255) * np.exp(rng.normal(0, rng.choice([0.04, 0.04, 0.25]), 3))
    pixels[radius < 1] = to_bytes(colour * shading[radius < 1][:, None])


def draw_clutter(pixels: np.ndarray, rng: np.random.Generator) -> None:
    """Flat things that lie near produce and are not it: cards, labels, plates, coins and slats."""
    centre, angle = rng.uniform(0, SIDE_PX, 2), rng.uniform(0, 180) * rng.integers(2)
    size_px = log_uniform(rng, 12, 130)

    def colour() -> list[float]:
        return (rng.uniform(0, 255, 3) if rng.random() < 0.5 else np.full(3, rng.uniform(0, 255))).tolist()

    def box(at: np.ndarray, width: float, height: float, fill: list[float]) -> None:
        cv2.fillConvexPoly(pixels, np.int32(cv2.boxPoints((at.tolist(), (width, height), angle))), fill, cv2.LINE_AA)

    along = np.array([np.cos(np.radians(angle)), np.sin(np.radians(angle))])
    across = np.array([-along[1], along[0]])
    kind = rng.integers(4)
    if kind == 0:
        draw_dish(pixels, centre, size_px, rng)
    elif kind == 1:
        fill = colour()
        for step in range(-8, 8):
            box(centre + across * step * size_px / 2, 3 * SIDE_PX, size_px / 8, fill)
    else:
        box(centre, size_px, size_px * 0.7, colour())
        for column, row in np.ndindex(6, 4) if kind == 2 else ():
            offset = (along * (column - 2.5) + across * (row - 1.5)) * size_px / 6.5
            box(centre + offset, size_px / 8, size_px / 8, colour())
