"""The optimisation loop and the ONNX export that every network shares."""

import logging
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

import numpy as np
import onnx
import torch
from torch import Tensor, nn

Network = TypeVar("Network", bound=nn.Module)
STEPS_PER_REPORT = 100


def fit(
    network: Network, batch_loss: Callable[[], Tensor], steps: int, learning_rate: float, weight_decay: float = 0.02
) -> Network:
    optimiser = torch.optim.AdamW(network.parameters(), learning_rate, weight_decay=weight_decay, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, learning_rate, total_steps=steps, pct_start=0.08)
    network.train()
    recent = 0.0
    for step in range(1, steps + 1):
        loss = batch_loss()
        optimiser.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 2.0)
        optimiser.step()
        schedule.step()
        recent += loss.item() / STEPS_PER_REPORT
        if step % STEPS_PER_REPORT == 0:
            logging.info("step %d of %d: loss %.4f", step, steps, recent)
            recent = 0.0
    return network.eval()


def export(
    network: nn.Module, inputs: dict[str, Tensor], outputs: list[str], target: Path, resizable: bool = False
) -> None:
    """Weights are stored at half precision, which halves the file, and widened again when it is loaded."""
    torch.onnx.export(
        network.eval(),
        tuple(inputs.values()),
        target,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={"pixels": {1: "height", 2: "width"}} if resizable else None,
        opset_version=18,
        dynamo=False,
    )
    model = onnx.load(target)
    for weight in model.graph.initializer:
        values, name = onnx.numpy_helper.to_array(weight), weight.name
        if values.dtype == np.float32 and values.size > 1000:
            weight.CopyFrom(onnx.numpy_helper.from_array(values.astype(np.float16), f"{name}.half"))
            model.graph.node.insert(0, onnx.helper.make_node("Cast", [weight.name], [name], to=onnx.TensorProto.FLOAT))
    onnx.save(model, target)
