"""Random fields, and the camera faults that every training picture may get."""

import cv2
import numpy as np


def smooth_noise(rng: np.random.Generator, side_px: int, cells: float, octaves: int = 1) -> np.ndarray:
    """A square field of unit deviation, with about `cells` bumps along a side."""
    field = np.zeros((side_px, side_px), np.float32)
    for octave in range(octaves):
        count = min(side_px, int(cells * 2**octave) + 1)
        coarse = rng.standard_normal((count, count), np.float32)
        field += 0.55**octave * cv2.resize(coarse, (side_px, side_px), interpolation=cv2.INTER_CUBIC)
    return (field - field.mean()) / (field.std() + 1e-6)


def log_uniform(rng: np.random.Generator, least: float, most: float) -> float:
    return float(np.exp(rng.uniform(np.log(least), np.log(most))))


def to_bytes(pixels: np.ndarray) -> np.ndarray:
    return pixels.clip(0, 255).astype(np.uint8)


def shift_colour(pixels: np.ndarray, hue_deg: float, saturation: float, value: float) -> np.ndarray:
    levels = np.arange(256)
    table = np.stack([(levels + hue_deg / 2) % 180, levels * saturation, levels * value], axis=1)
    hsv = cv2.LUT(cv2.cvtColor(pixels, cv2.COLOR_RGB2HSV), to_bytes(table)[None])
    return cv2.cvtColor(hsv, cv2.COLOR_HSV2RGB)


def rephotograph(pixels: np.ndarray, rng: np.random.Generator, strength: float = 1.0) -> np.ndarray:
    """The same square picture under another light, lens and encoder."""
    side_px = len(pixels)
    gains = np.exp(strength * (rng.normal(0, 0.06, 3) + rng.normal(0, 0.16)))
    table = 255 * (np.arange(256)[:, None] / 255) ** np.exp(strength * rng.normal(0, 0.18)) * gains
    pixels = cv2.LUT(pixels, to_bytes(table)[None])
    if rng.random() < 0.3:
        shade = 1 - rng.uniform(0.1, 0.45) * (smooth_noise(rng, side_px, 2) * log_uniform(rng, 0.3, 3)).clip(0, 1)
        pixels = to_bytes(pixels * shade[..., None])
    if rng.random() < 0.3 * strength:
        small_px = int(side_px * rng.uniform(0.35, 0.8))
        pixels = cv2.resize(pixels, (small_px, small_px), interpolation=cv2.INTER_AREA)
    elif rng.random() < 0.3:
        pixels = cv2.addWeighted(pixels, 1.7, cv2.GaussianBlur(pixels, (0, 0), 1.2), -0.7, 0)
    if rng.random() < 0.5:
        _, jpeg = cv2.imencode(".jpg", pixels[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(45, 95))])
        pixels = cv2.imdecode(jpeg, cv2.IMREAD_COLOR_RGB)
    return cv2.resize(pixels, (side_px, side_px))
