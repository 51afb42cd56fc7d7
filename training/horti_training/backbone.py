"""DINOv2-small, frozen and stored as 8-bit ONNX. Heads are trained on this very file's output."""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import onnxruntime
import torch
from onnxruntime.quantization import QuantType, quantize_dynamic
from torch import Tensor, nn
from torch.nn import functional
from transformers import Dinov2Model

BASE_WEIGHTS = "facebook/dinov2-small"
PATCH_PX = 14
WIDTH = 384
# Early blocks describe texture and late ones meaning. Defects need both.
TAPPED_BLOCKS = (3, 6, 9, 12)


def normalise(pixels: Tensor) -> Tensor:
    """Turns RGB bytes (N, H, W, 3) into what ImageNet-style weights expect (N, 3, H, W)."""
    mean = torch.tensor([123.675, 116.28, 103.53])
    deviation = torch.tensor([58.395, 57.12, 57.375])
    return ((pixels.float() - mean) / deviation).permute(0, 3, 1, 2)


class TappedDino(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.dino = Dinov2Model.from_pretrained(BASE_WEIGHTS, attn_implementation="eager")
        positions = self.dino.embeddings.position_embeddings.detach()
        self.register_buffer("class_token", self.dino.embeddings.cls_token.detach() + positions[:, :1])
        grid = positions[:, 1:].reshape(1, 37, 37, WIDTH).permute(0, 3, 1, 2)
        # No input is wider than 16 patches, and the full table would cost 2 MB.
        self.register_buffer("positions", functional.interpolate(grid, size=(16, 16), mode="bicubic"))

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        patches = self.dino.embeddings.patch_embeddings.projection(normalise(pixels))
        rows, columns = patches.shape[2:]
        patches = patches + functional.interpolate(self.positions, size=(rows, columns), mode="bilinear")
        tokens = torch.cat([self.class_token, patches.flatten(2).transpose(1, 2)], dim=1)
        taps = []
        for depth, block in enumerate(self.dino.encoder.layer, start=1):
            tokens = block(tokens)
            if depth in TAPPED_BLOCKS:
                taps.append(functional.layer_norm(tokens[:, 1:], (WIDTH,)))
        summary = self.dino.layernorm(tokens[:, 0])
        return torch.cat(taps, dim=2).reshape(1, rows, columns, -1), summary


def export_backbone(target: Path, scratch: Path) -> None:
    full = scratch / "backbone-float.onnx"
    torch.onnx.export(
        TappedDino().eval(),
        (torch.zeros(1, 224, 224, 3, dtype=torch.uint8),),
        full,
        input_names=["pixels"],
        output_names=["patches", "summary"],
        dynamic_axes={"pixels": {1: "height", 2: "width"}, "patches": {1: "rows", 2: "columns"}},
        opset_version=18,
        dynamo=False,
    )
    # Seven-bit weights cannot overflow on processors without VNNI, so every machine computes the same.
    quantize_dynamic(
        full, target, op_types_to_quantize=["MatMul"], per_channel=True, reduce_range=True, weight_type=QuantType.QInt8
    )


class Backbone:
    def __init__(self, model: Path, threads: int) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = threads
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        self.session = onnxruntime.InferenceSession(model, options)

    def describe(self, pixels: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """Patch features (rows, columns, taps x WIDTH) and the whole picture's summary (WIDTH)."""
        patches, summary = self.session.run(None, {"pixels": np.ascontiguousarray(pixels)[None]})
        return patches[0], summary[0]


def describe_all(backbone: Backbone, pictures: Iterable[np.ndarray], workers: int) -> tuple[np.ndarray, np.ndarray]:
    """Patches at half precision, as they take gigabytes, and summaries."""

    def describe(pixels: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        patches, summary = backbone.describe(pixels)
        return patches.astype(np.float16), summary.copy()

    with ThreadPoolExecutor(workers) as pool:
        patches, summaries = zip(*pool.map(describe, pictures), strict=True)
    return np.stack(patches), np.stack(summaries)
