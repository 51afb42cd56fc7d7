"""Paints rot, mould, scars, spots, bruises and shrivel on a square picture of sound produce, with an exact mask."""

from collections.abc import Callable

import cv2
import numpy as np

from .noise import log_uniform, smooth_noise, to_bytes

# Numbered from 1 in masks. The order is that of the renderer's SCENE_DEFECT_TYPES and the product's SKIN_TYPES.
FAULT_TYPES = ("rot", "mould", "spot", "scar", "bruise", "shrivel")

ROT_COLOURS = ((120, 68, 32), (150, 92, 45), (88, 48, 28), (52, 32, 26), (165, 110, 60), (112, 58, 44), (30, 24, 24))
SPORE_COLOURS = ((120, 140, 122), (105, 122, 100), (140, 160, 155), (135, 132, 125), (215, 212, 200), (70, 80, 68))
SCAR_COLOURS = ((150, 122, 88), (172, 150, 118), (112, 84, 56), (140, 128, 112), (82, 62, 46))

Generator = np.random.Generator
# Takes how deep inside the fault each pixel is (0 on its edge, 1 at its heart). Gives its colour and opacity.
Painter = Callable[[np.ndarray, np.ndarray, Generator], tuple[np.ndarray, np.ndarray]]


def paint_fault(pixels: np.ndarray, mask: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    """Returns the painted picture, and the number of the fault's type for each pixel."""
    kind = str(rng.choice(FAULT_TYPES, p=(0.32, 0.22, 0.14, 0.12, 0.06, 0.14)))
    inside = fault_shape(kind, mask, rng)
    colour, opacity = PAINTERS[kind](inside.clip(0, 1), pixels.astype(np.float32), rng)
    edge = (0.5 + inside * log_uniform(rng, 2, 25)).clip(0, 1) * cv2.GaussianBlur(mask.astype(np.float32), (3, 3), 0)
    alpha = (edge * opacity)[..., None]
    if kind != "shrivel":
        colour = relight(colour, pixels, mask, glossy=kind != "mould")
    painted = pixels * (1 - alpha) + colour * alpha
    return to_bytes(painted), ((inside > 0) & mask).astype(np.uint8) * (FAULT_TYPES.index(kind) + 1)


def fault_shape(kind: str, mask: np.ndarray, rng: Generator) -> np.ndarray:
    side_px = len(mask)
    rows, columns = np.mgrid[:side_px, :side_px].astype(np.float32) / side_px
    on_piece = np.argwhere(mask) / side_px

    def distance(stretch: float) -> np.ndarray:
        y, x = on_piece[rng.integers(len(on_piece))].tolist()
        angle = rng.uniform(0, np.pi)
        cosine, sine = float(np.cos(angle)), float(np.sin(angle))
        along, across = (columns - x) * cosine + (rows - y) * sine, (rows - y) * cosine - (columns - x) * sine
        return np.hypot(along, across * stretch)

    if kind == "spot":
        radii = [log_uniform(rng, 0.015, 0.06) for _ in range(int(log_uniform(rng, 1, 20)))]
        spots = np.max([1 - distance(rng.uniform(1, 1.5)) / radius for radius in radii], axis=0)
        return spots + 0.2 * smooth_noise(rng, side_px, 25)
    if kind == "scar":
        field = -distance(log_uniform(rng, 1, 7)) + rng.uniform(0.02, 0.15) * smooth_noise(rng, side_px, 6, 4)
        share = log_uniform(rng, 0.02, 0.5)
    else:
        field = np.max([-distance(rng.uniform(1, 1.6)) for _ in range(rng.choice([1, 1, 2, 3]))], axis=0)
        field += rng.uniform(0.005, 0.06) * smooth_noise(rng, side_px, 4, 4)
        share = (
            log_uniform(rng, 0.03, 0.2)
            if kind == "bruise" or rng.random() < 0.35
            else min(0.99, rng.uniform(0.15, 1.05))
        )
    edge = float(np.quantile(field[mask], 1 - share))
    return (field - edge) / (float(field[mask].max()) - edge + 1e-6)


def relight(colour: np.ndarray, pixels: np.ndarray, mask: np.ndarray, glossy: bool) -> np.ndarray:
    """Gives a flat colour the piece's own shading and highlights."""
    value = pixels.max(axis=2).astype(np.float32) + 8
    typical = float(np.median(value[mask]))
    shaded = colour * ((value / typical).clip(0.3, 1.4) * np.clip(typical / 170, 0.6, 1.1))[..., None]
    white = pixels.min(axis=2).astype(np.float32)
    glare = (white - float(np.quantile(white[mask], 0.75))).clip(0)
    return shaded + (0.8 if glossy else 0.1) * glare[..., None]


def pick(colours: tuple[tuple[int, int, int], ...], rng: Generator) -> np.ndarray:
    return np.float32(colours[rng.integers(len(colours))] * np.exp(rng.normal(0, 0.04, 3) + rng.normal(0, 0.12)))


def mix(first: np.ndarray, second: np.ndarray, share: np.ndarray) -> np.ndarray:
    return first + (second - first) * share.clip(0, 1)[..., None]


def grain(rng: Generator, side_px: int, most: float) -> np.ndarray:
    return 1 + rng.uniform(0.15, 1) * most * smooth_noise(rng, side_px, rng.uniform(8, 50), 3)[..., None]


def paint_rot(depth: np.ndarray, _skin: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    side_px = len(depth)
    colour = mix(pick(ROT_COLOURS, rng), pick(ROT_COLOURS, rng), depth + 0.25 * smooth_noise(rng, side_px, 4, 3))
    if rng.random() < 0.5:
        # Rotten flesh shrinks, and the skin over it creases.
        folds = np.sin(depth * rng.uniform(0, 30) + rng.uniform(1.5, 5) * smooth_noise(rng, side_px, 6, 2))
        colour = colour * (1 + rng.uniform(0.06, 0.25) * folds * (3 * depth).clip(0, 1))[..., None]
    if rng.random() < 0.25:
        pustules = (smooth_noise(rng, side_px, rng.uniform(25, 50)) - rng.uniform(1.6, 2.2) + depth) * 4
        colour = mix(colour, np.float32((215, 200, 170)), pustules)
    return colour * grain(rng, side_px, 0.1), np.float32(min(1, rng.uniform(0.65, 1.15)))


def paint_mould(depth: np.ndarray, _skin: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    """Spores in the middle, inside a white margin of mycelium."""
    side_px = len(depth)
    spores = (depth - rng.uniform(0, 1) + 0.09 * smooth_noise(rng, side_px, 7, 4)) * rng.uniform(4, 14)
    colour = mix(pick(((238, 234, 225),), rng), pick(SPORE_COLOURS, rng), spores) * grain(rng, side_px, 0.12)
    opacity = rng.uniform(0.55, 1) + 1.5 * depth + rng.uniform(0.05, 0.3) * smooth_noise(rng, side_px, 35, 2)
    return colour, opacity.clip(0, 1)


def paint_spot(depth: np.ndarray, _skin: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    return mix(pick(ROT_COLOURS, rng), pick(((45, 32, 26),), rng), 2 * depth), np.float32(rng.uniform(0.75, 1))


def paint_scar(depth: np.ndarray, _skin: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    side_px = len(depth)
    colour = mix(pick(SCAR_COLOURS, rng), pick(SCAR_COLOURS, rng), 0.5 + 0.4 * smooth_noise(rng, side_px, 10, 3))
    return colour * grain(rng, side_px, 0.2), (0.85 + 0.15 * smooth_noise(rng, side_px, 40)).clip(0, 1)


def paint_bruise(depth: np.ndarray, skin: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    browned = 0.35 * skin + 0.55 * pick(ROT_COLOURS[:3], rng)
    return browned * grain(rng, len(depth), 0.06), np.float32(rng.uniform(0.65, 0.95))


def paint_shrivel(depth: np.ndarray, skin: np.ndarray, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
    """The skin's own colour over creases that run mostly one way, with glints along their ridges."""
    side_px = len(depth)
    creases = np.abs(smooth_noise(rng, 2 * side_px, log_uniform(rng, 22, 80), 2))
    turn = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 180), 1)[:, :2] * np.array([[1], [rng.uniform(0.2, 0.7)]])
    grid = (np.stack(np.mgrid[:side_px, :side_px], axis=2) - side_px / 2) @ turn.T + side_px
    columns, rows = (np.float32(grid[..., axis] + 3 * smooth_noise(rng, side_px, 5)) for axis in range(2))
    height = cv2.GaussianBlur(cv2.remap(creases, columns, rows, cv2.INTER_LINEAR), (0, 0), 0.7)
    slope = sum(float(rng.normal()) * gradient for gradient in np.gradient(height))
    slope /= slope.std()
    strength = log_uniform(rng, 0.035, 0.13)
    shaded = skin * (1 + strength * (slope + 0.8 * (height - height.mean())))[..., None]
    glints = (slope - 0.8).clip(0) * (smooth_noise(rng, side_px, 3) + 0.3).clip(0) * strength * rng.uniform(0, 3)
    return mix(shaded, np.float32(255), glints), np.float32(1)


PAINTERS: dict[str, Painter] = {
    "rot": paint_rot,
    "mould": paint_mould,
    "spot": paint_spot,
    "scar": paint_scar,
    "bruise": paint_bruise,
    "shrivel": paint_shrivel,
}
