"""Trains every model of the assay from the public photos: python -m horti_training PHOTO_FOLDER"""

import argparse
import logging
import subprocess
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path

import numpy as np
import torch

from .backbone import Backbone, describe_all, export_backbone
from .cut_outs import make_cut_outs
from .finder import Finder, train_finder
from .models import write_finder, write_recogniser, write_skin
from .outlined import Outlined, load_photos, load_scenes
from .photos import list_photos
from .piece_labels import label_pieces
from .produce_map import map_produce
from .recogniser import Recogniser, piece_examples, summarise_photos
from .skin import train_skin

TRAINING = Path(__file__).parent.parent
SEED = 0
SCENES = 300
FINDER_ROUNDS = (2600, 2800)
SKIN_STEPS = 1300
HELD_OUT_SOURCES = ("lemon_good_bad", "fruitnet_100px", "vegnet", "tomato_fgrade")


def main() -> None:
    parser = argparse.ArgumentParser(prog="horti_training", description=__doc__)
    parser.add_argument("photos", type=Path, help="the folder that holds train/")
    parser.add_argument("--work", type=Path, default=TRAINING / ".work", help="where masks and scenes are kept")
    parser.add_argument("--out", type=Path, default=TRAINING.parent / "packages/assay", help="the package to write to")
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--effort", type=float, default=1.0, help="multiplies the number of training steps")
    options = parser.parse_args()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", datefmt="%X")
    torch.set_num_threads(options.threads)
    torch.set_flush_denormal(True)
    models, held_out = options.out / "models", options.out / "eval/held-out"
    for folder in (options.work, models, held_out):
        folder.mkdir(parents=True, exist_ok=True)

    export_backbone(models / "backbone.onnx", options.work)
    backbone = Backbone(models / "backbone.onnx", threads=1)
    pictures = outline_photos(options.photos, options.work, backbone, options.threads) + render_scenes(options.work)

    logging.info("Training the finder")
    torch.manual_seed(SEED)
    finder, rng = Finder(), np.random.default_rng(SEED)
    for steps in FINDER_ROUNDS:
        finder = train_finder(finder, pictures, round(options.effort * steps), rng)
    write_finder(finder, models / "finder.onnx")

    logging.info("Cutting out and describing pieces")
    pieces = list(make_cut_outs(pictures, np.random.default_rng(SEED)))
    patches, summaries = describe_all(backbone, (piece.pixels for piece in pieces), options.threads)
    photo_examples = summarise_photos(pictures, backbone, np.random.default_rng(SEED))
    write_recogniser(Recogniser(photo_examples, piece_examples(pieces, summaries)), models / "recogniser.onnx")

    for source in (None, *HELD_OUT_SOURCES):
        logging.info("Training the skin network without %s", source or "holding anything out")
        torch.manual_seed(SEED)
        skin = train_skin(pieces, patches, round(options.effort * SKIN_STEPS), np.random.default_rng(SEED), source)
        write_skin(skin, held_out / f"skin-without-{source}.onnx" if source else models / "skin.onnx")


def outline_photos(folder: Path, work: Path, backbone: Backbone, workers: int) -> list[Outlined]:
    photos = list_photos(folder)
    maps_file, labels = work / "produce-maps.npz", work / "pieces"
    if not maps_file.exists():
        logging.info("Mapping the produce in %d photos", len(photos))
        np.savez(maps_file, **map_produce(photos, backbone, np.random.default_rng(SEED)))
    maps = dict(np.load(maps_file))

    labels.mkdir(exist_ok=True)
    jobs = [(photo, maps[photo.key], labels / f"{photo.key}.png") for photo in photos if photo.is_worth_outlining]
    jobs = [job for job in jobs if not job[-1].exists()]
    logging.info("Outlining the pieces in %d photos", len(jobs))
    # A forked worker would inherit this process's thread pools and hang in them.
    with ProcessPoolExecutor(workers, get_context("spawn")) as pool:
        for job in [pool.submit(label_pieces, *job) for job in jobs]:
            job.result()
    return load_photos(photos, labels, maps)


def render_scenes(work: Path) -> list[Outlined]:
    folder = work / "scenes"
    folder.mkdir(exist_ok=True)
    if len(list(folder.glob("*.png"))) < SCENES:
        logging.info("Rendering %d scenes", SCENES)
        subprocess.run(["node", TRAINING / "render-scenes.ts", folder, str(SCENES)], check=True)
    return load_scenes(folder)


if __name__ == "__main__":
    main()
