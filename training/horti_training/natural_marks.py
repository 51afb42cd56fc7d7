"""Paints what sound produce can have and the training photos rarely show, so that it is not taken for a fault."""

import cv2
import numpy as np

from .noise import log_uniform, smooth_noise, to_bytes
from .painted_faults import Generator, mix, pick, relight

TUBER_COLOURS = ((200, 170, 115), (170, 130, 80), (140, 105, 70), (160, 75, 70), (125, 60, 55), (62, 50, 55))
SOIL_COLOURS = ((150, 120, 85), (120, 92, 62), (185, 160, 120), (105, 90, 78), (150, 95, 60))
BLUSH_COLOURS = ((205, 45, 45), (225, 90, 50), (165, 30, 50), (110, 150, 45))


def paint_tuber_skin(pixels: np.ndarray, mask: np.ndarray, rng: Generator) -> np.ndarray:
    """White, red or purple potato skin with russet netting, dry soil and eyes."""
    side_px = len(mask)
    patches = smooth_noise(rng, side_px, log_uniform(rng, 3, 20), 4) * rng.uniform(0.2, 1.2) + rng.uniform(-0.5, 0.7)
    skin = mix(pick(TUBER_COLOURS, rng), pick(SOIL_COLOURS, rng), patches)
    netting = np.abs(smooth_noise(rng, side_px, rng.uniform(20, 60), 2)).clip(0, 1) - 0.6
    mottle = smooth_noise(rng, side_px, log_uniform(rng, 6, 40), 3)
    eyes = (smooth_noise(rng, side_px, rng.uniform(18, 35)) - 2.4).clip(0, 0.5)
    skin = skin * (1 + rng.uniform(0, 0.4) * netting + rng.uniform(0.02, 0.13) * mottle - eyes)[..., None]
    return to_bytes(relight(skin, cv2.GaussianBlur(pixels, (0, 0), 2), mask, glossy=False))


def paint_blush(pixels: np.ndarray, mask: np.ndarray, rng: Generator) -> np.ndarray:
    """A red cheek or a green shoulder."""
    side_px = len(mask)
    reach = 0.3 + rng.uniform(0.3, 0.7) * smooth_noise(rng, side_px, 2) + 0.08 * smooth_noise(rng, side_px, 40)
    blush = relight(np.broadcast_to(pick(BLUSH_COLOURS, rng), pixels.shape), pixels, mask, glossy=True)
    return to_bytes(mix(pixels.astype(np.float32), blush, reach.clip(0, 0.85)))


def paint_glare(pixels: np.ndarray, rng: Generator) -> np.ndarray:
    """A lamp or a window, mirrored in the skin."""
    side_px = len(pixels)
    glare = np.zeros((side_px, side_px), np.float32)
    centre, size = rng.uniform(0.25, 0.75, 2) * side_px, rng.uniform(0.05, 0.3, 2) * side_px
    cv2.ellipse(glare, (centre.tolist(), size.tolist(), rng.uniform(0, 180)), rng.uniform(0.4, 1), -1)
    glare = cv2.GaussianBlur(glare, (0, 0), log_uniform(rng, 1.5, 9))
    glare *= 1 + rng.uniform(0, 0.25) * smooth_noise(rng, side_px, 60)
    return to_bytes(mix(pixels.astype(np.float32), np.float32(255), glare))
