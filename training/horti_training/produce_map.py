"""A coarse map of where the produce is in each training photo, which tells SAM where to look.

No photo has a mask, but photographers put the produce in the middle. That is enough to fit a
linear rule on DINOv2 patches, which then corrects its own noisy labels.
"""

import numpy as np
from sklearn.linear_model import LogisticRegression

from .backbone import WIDTH, Backbone
from .photos import Photo, resize

SIDE_PX = 168
PATCHES_PER_FIT = 60_000
UNLABELLED = -1


def map_produce(photos: list[Photo], backbone: Backbone, rng: np.random.Generator) -> dict[str, np.ndarray]:
    """The chance that each patch shows produce, by photo key."""
    features = np.stack(
        [backbone.describe(resize(photo.read(), SIDE_PX, SIDE_PX))[0][..., -WIDTH:] for photo in photos]
    )
    labels = np.stack([label_by_position(photo, features.shape[1]) for photo in photos])
    chances = fit_and_predict(features, labels, rng)

    empty = np.array([not photo.has_produce for photo in photos])
    confident = np.where(chances > 0.8, 1, np.where(chances < 0.1, 0, UNLABELLED))
    confident[(labels == 0) & (confident == 1)] = UNLABELLED
    confident[empty] = 0
    chances = fit_and_predict(features, confident, rng)
    return {photo.key: chance.astype(np.float32) for photo, chance in zip(photos, chances, strict=True)}


def label_by_position(photo: Photo, side: int) -> np.ndarray:
    labels = np.full((side, side), UNLABELLED if photo.has_produce else 0)
    if not photo.has_produce:
        return labels
    if photo.source in ("fruitnet_100px", "vegnet", "mango_ripe_unripe", "lemon_defect_examples"):
        labels[[0, -1], :] = labels[:, [0, -1]] = 0
    if photo.source in ("lemon_good_bad", "tomato_fgrade"):
        labels[[0, 0, -1, -1], [0, -1, 0, -1]] = 0
    if photo.source != "mango_ripe_unripe":
        reach = 2 if photo.source in ("grocery_piles", "lemon_good_bad", "tomato_fgrade") else 1
        middle = slice(side // 2 - reach, side // 2 + reach)
        labels[middle, middle] = 1
    return labels


def fit_and_predict(features: np.ndarray, labels: np.ndarray, rng: np.random.Generator) -> np.ndarray:
    flat = features.reshape(-1, WIDTH)
    chosen = rng.choice(np.flatnonzero(labels != UNLABELLED), PATCHES_PER_FIT)
    rule = LogisticRegression(C=0.003, class_weight="balanced", max_iter=200).fit(flat[chosen], labels.flat[chosen])
    return rule.predict_proba(flat)[:, 1].reshape(labels.shape)
