"""Model-labelled piece masks for the training photos: SAM 2.1 outlines what the produce map points at."""

import zlib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.nn import functional
from transformers import Sam2Config, Sam2Model

from .backbone import normalise
from .photos import Photo, resize

BASE_WEIGHTS = "facebook/sam2.1-hiera-tiny"
CURVED_COMMODITIES = {"banana", "chilli", "ginger", "carrots", "cucumber", "zucchini"}
SINGLE_PIECE_SOURCES = {"lemon_good_bad", "lemon_defect_examples", "tomato_fgrade"}
PROMPTS_PER_BATCH = 6
# SAM's input side in pixels, and the most batches of prompts that one photo may take.
EFFORT = {"grocery_piles": (448, 12), "mango_ripe_unripe": (448, 1), "vegnet": (320, 3)}
LEAST_EFFORT = (256, 2)


@dataclass
class Candidate:
    mask: np.ndarray
    area: int
    quality: float


def label_pieces(photo: Photo, produce_map: np.ndarray, target: Path) -> None:
    """Writes a square image in which 0 is background and each piece has its own number."""
    torch.set_num_threads(1)
    rng = np.random.default_rng(zlib.crc32(photo.key.encode()))
    labeller = load_labeller(*EFFORT.get(photo.source, LEAST_EFFORT))
    cv2.imwrite(str(target), labeller.label(photo, produce_map, rng))


@cache
def load_labeller(side_px: int, max_batches: int) -> "PieceLabeller":
    return PieceLabeller(side_px, max_batches)


class PieceLabeller:
    """Runs SAM far below its native 1024 px, which these small photos do not fill anyway."""

    def __init__(self, side_px: int, max_batches: int) -> None:
        config = Sam2Config.from_pretrained(BASE_WEIGHTS)
        config.prompt_encoder_config.image_size = side_px
        config.vision_config.backbone_feature_sizes = [[side_px // stride] * 2 for stride in (4, 8, 16)]
        self.sam = Sam2Model.from_pretrained(BASE_WEIGHTS, config=config).eval()
        self.side_px = side_px
        self.mask_px = side_px // 2
        self.max_batches = max_batches

    @torch.inference_mode()
    def label(self, photo: Photo, produce_map: np.ndarray, rng: np.random.Generator) -> np.ndarray:
        pixels = photo.read()
        produce = cv2.resize(produce_map, (self.mask_px, self.mask_px), interpolation=cv2.INTER_CUBIC)
        square = torch.from_numpy(resize(pixels, self.side_px, self.side_px))[None]
        embeddings = self.sam.get_image_embeddings(normalise(square))

        candidates: list[Candidate] = []
        unexplored = (produce > 0.6).astype(np.uint8)
        for _ in range(1 if photo.source in SINGLE_PIECE_SOURCES else self.max_batches):
            points = spread_points(unexplored, rng)
            if not points:
                break
            found = self.prompt(embeddings, points, produce, photo)
            candidates += found
            for candidate in found:
                if photo.source != "grocery_piles" or candidate.area < 0.05 * produce.size:
                    unexplored[candidate.mask] = 0

        pieces = choose_pieces(candidates, photo)
        if photo.source != "grocery_piles" and covers_little(sum(piece.area for piece in pieces), produce):
            pieces = self.prompt_with_box(embeddings, produce) or pieces

        labels = np.zeros(produce.shape, np.uint8)
        for number, piece in enumerate(pieces, start=1):
            labels[piece.mask] = number
        return labels

    def prompt(
        self, embeddings: list[torch.Tensor], points: list[tuple[int, int]], produce: np.ndarray, photo: Photo
    ) -> list[Candidate]:
        prompts = torch.tensor(points, dtype=torch.float32)[None, :, None] * self.side_px / self.mask_px
        answer = self.sam(image_embeddings=embeddings, input_points=prompts, multimask_output=True)
        logits = functional.interpolate(answer.pred_masks[0], size=self.mask_px, mode="bilinear").flatten(0, 1)
        least_solidity = 0.5 if photo.commodity in CURVED_COMMODITIES else 0.83
        candidates = []
        for logit, quality in zip(logits.numpy(), answer.iou_scores.flatten().tolist(), strict=True):
            stability = (logit > 1).sum() / max(1, (logit > -1).sum())
            if quality < 0.6 or stability < 0.75:
                continue
            mask, solidity = main_region(logit > 0)
            if mask.sum() >= 40 and solidity >= least_solidity and produce[mask].mean() > 0.6:
                candidates.append(Candidate(mask, int(mask.sum()), quality * stability))
        return candidates

    def prompt_with_box(self, embeddings: list[torch.Tensor], produce: np.ndarray) -> list[Candidate]:
        """A point on a mottled piece outlines only the patch under it. A box around the produce gets it whole."""
        x, y, width, height = cv2.boundingRect(
            main_region(produce > min(0.7, produce.max() - 0.01))[0].astype(np.uint8)
        )
        box = torch.tensor([[[x, y, x + width, y + height]]]) * self.side_px / self.mask_px
        answer = self.sam(image_embeddings=embeddings, input_boxes=box, multimask_output=True)
        logits = functional.interpolate(answer.pred_masks[0], size=self.mask_px, mode="bilinear")[0].numpy()
        candidates = []
        for logit, quality in zip(logits, answer.iou_scores.flatten().tolist(), strict=True):
            mask, solidity = main_region(logit > min(0, logit.max() - 1))
            if solidity > 0.92 and not covers_little(mask.sum(), produce) and produce[mask].mean() > 0.7:
                candidates.append(Candidate(mask, int(mask.sum()), quality))
        return sorted(candidates, key=lambda candidate: -candidate.quality)[:1]


def covers_little(area: int, produce: np.ndarray) -> bool:
    return area <= 0.4 * np.count_nonzero(produce > 0.7)


def spread_points(unexplored: np.ndarray, rng: np.random.Generator) -> list[tuple[int, int]]:
    """Picks points deep inside what is unexplored, and marks their surroundings as explored."""
    points = []
    for _ in range(PROMPTS_PER_BATCH):
        depth = cv2.distanceTransform(np.pad(unexplored, 1), cv2.DIST_L2, 3)[1:-1, 1:-1]
        if depth.max() < 3:
            break
        y, x = rng.choice(np.argwhere(depth >= 0.6 * depth.max()))
        points.append((int(x), int(y)))
        cv2.circle(unexplored, points[-1], 4, 0, -1)
    return points


def main_region(mask: np.ndarray) -> tuple[np.ndarray, float]:
    """The largest region with its holes filled, and the share of the mask's convex hull that it covers."""
    contours, _ = cv2.findContours(mask.astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    outline = max(contours, key=cv2.contourArea)
    filled = cv2.drawContours(np.zeros(mask.shape, np.uint8), [outline], -1, 1, -1) > 0
    solidity = cv2.contourArea(outline) / max(1.0, cv2.contourArea(cv2.convexHull(outline)))
    return filled, solidity * min(filled.sum(), mask.sum()) / max(filled.sum(), mask.sum())


def choose_pieces(candidates: list[Candidate], photo: Photo) -> list[Candidate]:
    """SAM also outlines parts of a piece and heaps of them. A piece is the largest outline that is no heap."""
    if photo.source in SINGLE_PIECE_SOURCES:
        return sorted(candidates, key=lambda candidate: -candidate.area * candidate.quality)[:1]
    distinct: list[Candidate] = []
    for candidate in sorted(candidates, key=lambda candidate: -candidate.quality):
        if all(shared(candidate, kept) < 0.8 * max(candidate.area, kept.area) for kept in distinct):
            distinct.append(candidate)
    return without_overlaps([candidate for candidate in distinct if not is_heap(candidate, distinct)])


def is_heap(whole: Candidate, others: list[Candidate]) -> bool:
    inside = [part for part in others if part.area < 0.75 * whole.area and shared(part, whole) > 0.85 * part.area]
    parts = without_overlaps([part for part in inside if part.quality > 0.7])
    return len(parts) >= 4 or (len(parts) >= 2 and sum(part.area for part in parts) > 0.5 * whole.area)


def without_overlaps(candidates: list[Candidate]) -> list[Candidate]:
    kept: list[Candidate] = []
    for candidate in sorted(candidates, key=lambda candidate: -candidate.area):
        if sum(shared(candidate, other) for other in kept) < 0.25 * candidate.area:
            kept.append(candidate)
    return kept


def shared(first: Candidate, second: Candidate) -> int:
    return np.count_nonzero(first.mask & second.mask)
