"""The skin network: a fault map and a fault type for one cut-out, from its pixels and DINOv2's patches."""

from dataclasses import replace

import numpy as np
import torch
from sklearn.linear_model import LogisticRegression
from torch import Tensor, nn
from torch.nn import functional

from .backbone import PATCH_PX, TAPPED_BLOCKS, WIDTH, normalise
from .cut_outs import CUT_OUT_PX, CutOut
from .fitting import fit
from .painted_faults import FAULT_TYPES

# Brown, dull or netted skin is natural on these and a fault on the rest, so the network is told which it has.
EARTHY_COMMODITIES = {"avocado", "garlic", "ginger", "onion", "potato"}
EARTHY_COMMODITIES |= {"kiwi", "pear", "melon", "passion_fruit", "pineapple", "red_beet", "brown_cap_mushroom", "plum"}
MAP_PX = CUT_OUT_PX // 2
COARSE, FINE = 96, 12
# How many examples of each kind a batch holds.
BATCH = {"sound": 10, "painted": 7, "rendered": 3, "estimated": 9, "defective": 3}
# In logits. The verdict on the whole piece settles doubtful pixels, but cannot hide a clear spot or invent one.
VERDICT_OFFSET = 0.5
VERDICT_LIMITS = (-1.5, 1.0)


class Skin(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.narrow = nn.Sequential(nn.Dropout(0.15), nn.Linear(len(TAPPED_BLOCKS) * WIDTH, COARSE), nn.GELU())
        self.context = nn.Linear(COARSE + 1, COARSE)
        self.coarse = nn.Sequential(nn.Conv2d(COARSE, 48, 3, padding=1), nn.GELU())
        self.hints = nn.Conv2d(48, FINE + 1, 1)
        self.detail = nn.Sequential(
            nn.Conv2d(7, FINE, 3, padding=1), nn.ReLU(), nn.Conv2d(FINE, FINE, 1), nn.BatchNorm2d(FINE)
        )
        self.fine = nn.Sequential(nn.ReLU(), nn.Conv2d(FINE, FINE, 3, padding=1), nn.ReLU(), nn.Conv2d(FINE, 1, 1))
        self.kind = nn.Linear(COARSE, len(FAULT_TYPES))
        self.verdict = nn.Linear(len(TAPPED_BLOCKS) * WIDTH, 1)

    def logits(self, pixels: Tensor, mask: Tensor, patches: Tensor, earthy: Tensor) -> tuple[Tensor, Tensor]:
        mask = mask.float()[:, None]
        on_piece = functional.avg_pool2d(mask, PATCH_PX)
        features = self.narrow(patches).permute(0, 3, 1, 2)
        context = self.context(torch.cat([weighted_mean(features, on_piece), earthy[:, None]], dim=1))
        hints = self.hints(self.coarse(functional.gelu(features + context[..., None, None])))
        enlarged = functional.interpolate(hints, size=(MAP_PX, MAP_PX), mode="bilinear")

        colours, mask = functional.avg_pool2d(normalise(pixels), 2), functional.avg_pool2d(mask, 2)
        contrast = 2 * (colours - weighted_mean(colours, mask)[..., None, None]) * mask
        detail = self.detail(torch.cat([colours, contrast, mask], dim=1).contiguous(memory_format=torch.channels_last))
        faults = enlarged[:, :1] + self.fine(detail + enlarged[:, 1:])

        attention = functional.avg_pool2d(faults.detach().sigmoid() * mask, PATCH_PX // 2)
        return faults, self.kind(weighted_mean(features, attention))

    def forward(self, pixels: Tensor, mask: Tensor, patches: Tensor, earthy: Tensor) -> tuple[Tensor, Tensor]:
        faults, kinds = self.logits(pixels, mask, patches, earthy)
        verdict = (self.verdict(pool_patches(mask, patches))[:, 0] + VERDICT_OFFSET).clamp(*VERDICT_LIMITS)
        faults = faults + (verdict * (1 - earthy))[:, None, None, None]
        return functional.interpolate(faults, scale_factor=2, mode="bilinear").sigmoid()[:, 0] * mask, kinds.softmax(1)


def weighted_mean(features: Tensor, weights: Tensor) -> Tensor:
    return (features * weights).sum((2, 3)) / (weights.sum((2, 3)) + 1e-3)


def pool_patches(mask: Tensor, patches: Tensor) -> Tensor:
    return weighted_mean(patches.permute(0, 3, 1, 2), functional.avg_pool2d(mask.float()[:, None], PATCH_PX))


def fit_verdict(skin: Skin, pieces: list[CutOut], patches: np.ndarray, usable: list[int]) -> None:
    """Sound or defective, as a linear rule on unpainted pieces. It errs in other places than the map does."""
    chosen = [at for at in usable if not pieces[at].is_painted and pieces[at].commodity not in EARTHY_COMMODITIES]
    pooled = np.concatenate([pool_patches(*network_inputs([pieces[at]], patches[[at]])[1:3]) for at in chosen])
    is_defective = [pieces[at].faults is None or bool(pieces[at].faults.any()) for at in chosen]
    centre, spread = pooled.mean(axis=0), pooled.std(axis=0)
    rule = LogisticRegression(C=0.001, class_weight="balanced").fit((pooled - centre) / spread, is_defective)
    weight = rule.coef_ / spread
    skin.verdict.load_state_dict(
        {"weight": torch.tensor(weight), "bias": torch.tensor(rule.intercept_ - weight @ centre)}
    )


def kind_of(piece: CutOut) -> str:
    if piece.faults is None:
        return "defective" if piece.share is None else "estimated"
    if piece.is_painted:
        return "painted"
    return "rendered" if piece.sources == ("scenes",) else "sound"


def network_inputs(pieces: list[CutOut], patches: np.ndarray) -> tuple[Tensor, Tensor, Tensor, Tensor]:
    return (
        torch.from_numpy(np.stack([piece.pixels for piece in pieces])),
        torch.from_numpy(np.stack([piece.mask for piece in pieces])),
        torch.from_numpy(patches).float(),
        torch.tensor([float(piece.commodity in EARTHY_COMMODITIES) for piece in pieces]),
    )


def as_russet(piece: CutOut) -> CutOut:
    """The corky scar on a lemon is the same tissue as a russet potato's sound skin, of which there are no photos."""
    if piece.fault_type != "scar" or piece.share is None or piece.share < 0.3:
        return piece
    return replace(piece, commodity="potato", faults=np.zeros(piece.mask.shape, np.uint8), fault_type="")


def piece_loss(piece: CutOut, logits: Tensor) -> Tensor:
    """Where only a share is known, the pixels that already look worst are taken to be the faulty ones."""
    on_piece = piece.mask[::2, ::2]
    logits = logits[torch.from_numpy(on_piece)]
    if piece.faults is not None:
        truth = torch.from_numpy(piece.faults[::2, ::2][on_piece] > 0).float()
        losses = functional.binary_cross_entropy_with_logits(logits, truth, reduction="none")
        # A false mark on sound fruit is small, so the mean would hardly feel it.
        worst = losses.topk(len(losses) // 50 + 1).values.mean()
        return losses.mean() + (0.05 if truth.any() else 0.3) * worst

    ranked = logits.sort(descending=True).values
    least, most = (0.06, 0.97) if piece.share is None else (0.88 * piece.share, 1.1 * piece.share + 0.01)
    faulty, sound = ranked[: int(least * len(ranked)) + 1], ranked[int(most * len(ranked)) :]
    misses = functional.softplus(-faulty)
    return (misses.sum() + functional.softplus(sound).sum()) / len(ranked) + 0.3 * misses[
        : len(ranked) // 30 + 1
    ].mean()


def train_skin(
    pieces: list[CutOut], patches: np.ndarray, steps: int, rng: np.random.Generator, held_out: str | None = None
) -> Skin:
    usable = [at for at, piece in enumerate(pieces) if piece.commodity != "none" and held_out not in piece.sources]
    by_kind = {kind: np.array([at for at in usable if kind_of(pieces[at]) == kind]) for kind in BATCH}
    skin = Skin().to(memory_format=torch.channels_last)

    def batch_loss() -> Tensor:
        chosen = np.concatenate([rng.choice(by_kind[kind], count) for kind, count in BATCH.items()])
        batch = [as_russet(pieces[at]) if rng.random() < 0.25 else pieces[at] for at in chosen]
        faults, kinds = skin.logits(*network_inputs(batch, patches[chosen]))
        map_loss = torch.stack([piece_loss(*pair) for pair in zip(batch, faults[:, 0].unbind(), strict=True)]).mean()
        types = torch.tensor([FAULT_TYPES.index(piece.fault_type) if piece.fault_type else -1 for piece in batch])
        return map_loss + 0.1 * functional.cross_entropy(kinds, types, ignore_index=-1, label_smoothing=0.05)

    fit(skin, batch_loss, steps, learning_rate=2e-3, weight_decay=0.1)
    fit_verdict(skin, pieces, patches, usable)
    return skin
