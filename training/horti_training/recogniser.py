"""Simple rules on DINOv2's summary of a picture: is it produce at all, and which commodity."""

import numpy as np
import torch
from sklearn.cluster import MiniBatchKMeans
from sklearn.linear_model import LogisticRegression
from sklearn.preprocessing import normalize
from torch import Tensor, nn
from torch.nn import functional

from .backbone import WIDTH, Backbone
from .collages import Collages
from .cut_outs import CutOut
from .noise import rephotograph
from .outlined import Outlined
from .photos import COMMODITIES, resize

# Matches PHOTO_SUMMARY_PX in packages/assay/src/checks/recognise.ts.
PHOTO_SUMMARY_PX = 168
EMPTY_GROUNDS = 350
COLLAGES = 200
UNKNOWN_COMMODITY = "unknown"
PROTOTYPES = 200
# The share of pictures of a commodity never seen before that may be turned away as unfamiliar.
UNFAMILIAR_SHARE = 0.02

# A picture's summary, and the commodity in it.
Example = tuple[np.ndarray, str]


class Familiarity(nn.Module):
    """Above 0 for a photo that resembles some produce.

    A linear rule knows only the few kinds of non-produce that it was shown, and guesses on a street or an office.
    """

    def __init__(self, examples: list[Example]) -> None:
        super().__init__()
        summaries, commodities = map(np.array, zip(*(each for each in examples if each[1] != "none"), strict=True))
        summaries = normalize(summaries)
        folds = np.unique(commodities, return_inverse=True)[1] % 4
        unseen = [(summaries[folds == fold] @ prototypes(summaries[folds != fold]).T).max(axis=1) for fold in range(4)]
        self.least_likeness = float(np.quantile(np.concatenate(unseen), UNFAMILIAR_SHARE))
        self.register_buffer("prototypes", torch.from_numpy(prototypes(summaries)))

    def forward(self, summary: Tensor) -> Tensor:
        return (functional.normalize(summary) @ self.prototypes.T).amax(1) - self.least_likeness


def prototypes(summaries: np.ndarray) -> np.ndarray:
    return normalize(MiniBatchKMeans(PROTOTYPES, random_state=0).fit(summaries).cluster_centers_)


class Recogniser(nn.Module):
    def __init__(self, photos: list[Example], pieces: list[Example]) -> None:
        super().__init__()
        self.photo_is_produce, self.piece_is_produce = (
            fit_linear([(summary, int(commodity != "none")) for summary, commodity in examples], 2)
            for examples in (photos, pieces)
        )
        self.familiarity = Familiarity(photos)
        # The last class is produce that the exchange does not trade.
        named = [
            (summary, COMMODITIES.index(commodity) if commodity in COMMODITIES else len(COMMODITIES))
            for summary, commodity in photos + pieces
            if commodity not in ("none", UNKNOWN_COMMODITY)
        ]
        self.commodity = fit_linear(named, len(COMMODITIES) + 1)

    def forward(self, summary: Tensor) -> tuple[Tensor, ...]:
        photo, piece = (rule(summary).softmax(1)[:, 1] for rule in (self.photo_is_produce, self.piece_is_produce))
        return photo, piece, self.familiarity(summary), self.commodity(summary).softmax(1)


def fit_linear(examples: list[tuple[np.ndarray, int]], classes: int) -> nn.Linear:
    summaries, labels = zip(*examples, strict=True)
    rule = LogisticRegression(C=0.002, class_weight="balanced", max_iter=300).fit(np.stack(summaries), labels)
    # A class with no examples keeps a bias that rules it out. With two classes, the first is the zero point.
    weight, bias = np.zeros((classes, WIDTH)), np.full(classes, 0.0 if classes == 2 else -100.0)
    fitted = rule.classes_[-len(rule.coef_) :]
    weight[fitted], bias[fitted] = rule.coef_, rule.intercept_
    layer = nn.Linear(WIDTH, classes)
    layer.load_state_dict({"weight": torch.tensor(weight), "bias": torch.tensor(bias)})
    return layer


def summarise_photos(pictures: list[Outlined], backbone: Backbone, rng: np.random.Generator) -> list[Example]:
    """Every second photo of produce, collages, and every picture without produce that can be had."""
    views = [(picture.pixels, picture.commodity) for picture in pictures[::2]]
    for picture in pictures:
        if picture.commodity == "none":
            views += [(np.rot90(picture.pixels, turns), "none") for turns in range(3)]
        elif picture.source in ("mango_ripe_unripe", "scenes"):
            third = picture.pieces.shape[1] // 3
            sides = [side for side in (np.s_[:, :third], np.s_[:, -third:]) if not picture.pieces[side].any()]
            views += [(picture.pixels[side], "none") for side in sides]
    collages = Collages(pictures, rng)
    views += [(collages.ground(), "none") for _ in range(EMPTY_GROUNDS)]
    views += [(collages.collage()[0], UNKNOWN_COMMODITY) for _ in range(COLLAGES)]

    def summarise(pixels: np.ndarray) -> np.ndarray:
        square = resize(np.ascontiguousarray(pixels), PHOTO_SUMMARY_PX, PHOTO_SUMMARY_PX)
        return backbone.describe(rephotograph(square, rng, strength=0.5))[1]

    return [(summarise(pixels), commodity) for pixels, commodity in views]


def piece_examples(pieces: list[CutOut], summaries: np.ndarray) -> list[Example]:
    return [(summary, piece.commodity) for summary, piece in zip(summaries, pieces, strict=True)]
