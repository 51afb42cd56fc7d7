"""The piece finder. For each pixel: is it produce, how deep in its piece does it lie, and do two pieces meet there."""

import cv2
import numpy as np
import timm
import torch
from torch import Tensor, nn
from torch.nn import functional

from .backbone import normalise
from .collages import Collages
from .fitting import fit
from .outlined import UNSURE, Outlined

BASE_WEIGHTS = "mobilenetv4_conv_small.e2400_r224_in1k"
BATCH = 16
DECODER_WIDTHS = (16, 32, 48, 64, 96)


def convolution(inputs: int, outputs: int, kernel: int, groups: int = 1) -> nn.Sequential:
    layer = nn.Conv2d(inputs, outputs, kernel, padding=kernel // 2, groups=groups, bias=False)
    return nn.Sequential(layer, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


class Finder(nn.Module):
    """A U-Net on MobileNetV4. It answers at half the input's size, whose sides must be multiples of 32."""

    def __init__(self) -> None:
        super().__init__()
        base = timm.create_model(BASE_WEIGHTS, pretrained=True)
        self.stages = nn.ModuleList([nn.Sequential(base.conv_stem, base.bn1), *base.blocks[:4]])
        self.skips = nn.ModuleList(map(convolution, (32, 32, 64, 96, 128), DECODER_WIDTHS, [1] * 5))
        self.narrowings = nn.ModuleList(map(convolution, DECODER_WIDTHS[1:], DECODER_WIDTHS[:-1], [1] * 4))
        self.merges = nn.ModuleList(convolution(width, width, 3) for width in DECODER_WIDTHS[:-1])
        self.answer = nn.Conv2d(DECODER_WIDTHS[0], 3, 1)

    def logits(self, pixels: Tensor) -> Tensor:
        features, skips = normalise(pixels), []
        for stage, skip in zip(self.stages, self.skips, strict=True):
            features = stage(features)
            skips.append(skip(features))
        features = skips[-1]
        for level in reversed(range(len(self.merges))):
            coarse = functional.interpolate(self.narrowings[level](features), scale_factor=2, mode="bilinear")
            features = self.merges[level](coarse + skips[level])
        return self.answer(features)

    def forward(self, pixels: Tensor) -> Tensor:
        return functional.interpolate(self.logits(pixels), scale_factor=2, mode="bilinear").sigmoid()


def depth_map(pieces: np.ndarray) -> np.ndarray:
    """Distance from each piece's edge, as a share of its greatest. The picture's frame is not an edge."""
    kernel = np.ones((3, 3), np.uint8)
    interior = (cv2.erode(pieces, kernel) == cv2.dilate(pieces, kernel)) & (pieces > 0)
    distance = cv2.distanceTransform(interior.astype(np.uint8), cv2.DIST_L2, 5).clip(0, len(pieces))
    deepest = np.ones(UNSURE + 1, np.float32)
    np.maximum.at(deepest, pieces.ravel(), distance.ravel())
    return (distance / (0.85 * deepest[pieces])).clip(0, 1)


def seam_map(pieces: np.ndarray) -> np.ndarray:
    """Where two pieces meet. Depth alone cannot tell that from the waist of a ginger root or a bent chilli."""
    kernel = np.ones((7, 7), np.uint8)
    return cv2.dilate(pieces, kernel) > cv2.erode(np.where(pieces == 0, UNSURE, pieces).astype(np.uint8), kernel)


def train_finder(finder: Finder, pictures: list[Outlined], steps: int, rng: np.random.Generator) -> Finder:
    collages = Collages(pictures, rng)
    finder.to(memory_format=torch.channels_last)

    def batch_loss() -> Tensor:
        pixels, pieces = zip(*(collages.draw() for _ in range(BATCH)), strict=True)
        truth = np.stack([np.stack([each > 0, depth_map(each), seam_map(each), each != UNSURE]) for each in pieces])
        produce, depth, seam, known = functional.avg_pool2d(torch.from_numpy(truth).float(), 2).unbind(1)
        known = known.floor()
        logits = finder.logits(torch.from_numpy(np.stack(pixels)))
        # The edge between touching pieces is a few pixels wide, and decides the count.
        depth_weight = 0.6 + produce * (2 + 4 * (depth < 0.25))
        weights = known[:, None] * torch.stack([torch.ones_like(depth), depth_weight, 2 * produce + seam], dim=1)
        return 3 * functional.binary_cross_entropy_with_logits(logits, torch.stack([produce, depth, seam], 1), weights)

    return fit(finder, batch_loss, steps, learning_rate=2.5e-3)
