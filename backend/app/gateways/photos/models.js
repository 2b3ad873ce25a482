// The three detectors, loaded from the files of their npm packages. Nothing is downloaded.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import * as tf from '@tensorflow/tfjs';
import { load as loadNsfwModel } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const require = createRequire(import.meta.url);
const folderOf = (packageName) => dirname(require.resolve(packageName));

const MOST_FACES = 6;
// A face narrower than this share of the picture is a passer-by, too small to judge.
const LEAST_FACE_WIDTH = 0.08;

/** tfjs reads `file://` models only through its native package, which we do without. */
function modelFromDisk(url) {
  if (!String(url).startsWith('file://')) return null;
  const path = fileURLToPath(url);
  const readWeights = async (manifest) => {
    const names = manifest.flatMap((group) => group.paths);
    const parts = await Promise.all(names.map((name) => readFile(join(dirname(path), name))));
    return [tf.io.getWeightSpecs(manifest), new Uint8Array(Buffer.concat(parts)).buffer];
  };
  return {
    load: async () =>
      tf.io.getModelArtifactsForJSON(JSON.parse(await readFile(path, 'utf8')), readWeights),
  };
}

async function withTensor({ data, width, height }, run) {
  const tensor = tf.tensor3d(data, [height, width, 3], 'float32');
  try {
    return await run(tensor);
  } finally {
    tensor.dispose();
  }
}

async function loadAgeEstimator() {
  const dist = folderOf('@vladmandic/human');
  // The package's `exports` hide this build, and its default one needs native TensorFlow.
  const { Human } = require(join(dist, 'human.node-wasm.js'));
  const off = { enabled: false };
  const human = new Human({
    backend: 'wasm',
    wasmPath: folderOf('@tensorflow/tfjs-backend-wasm') + sep,
    modelBasePath: pathToFileURL(join(dist, '../models/')).href,
    // Its cache is for video: it would answer for one photo with the last one's faces.
    cacheSensitivity: 0,
    warmup: 'none',
    face: { detector: { maxDetected: MOST_FACES, rotation: true }, iris: off, emotion: off },
    filter: off,
    body: off,
    hand: off,
    gesture: off,
  });
  tf.io.registerLoadRouter(modelFromDisk);
  await human.load();
  // Human logs a model that fails to load and then finds no faces, which would approve everyone.
  const { modelStats } = human.models.stats();
  if (modelStats.filter((model) => model.loaded).length < 3) {
    throw new Error('The face models did not load.');
  }

  return async (pixels) => {
    const { face, error } = await withTensor(pixels, (tensor) => human.detect(tensor));
    if (error) throw new Error(error);
    const ages = face.filter((one) => one.age && one.boxRaw[2] >= LEAST_FACE_WIDTH);
    return ages.length ? Math.min(...ages.map((one) => one.age)) : null;
  };
}

async function loadClassifier() {
  // nsfwjs announces its model on the console, which would break up the server's JSON log.
  const { info } = console;
  console.info = () => {};
  const model = await loadNsfwModel(MobileNetV2MidModel.name, {
    modelDefinitions: [MobileNetV2MidModel],
  }).finally(() => (console.info = info));
  return async (pixels) => {
    const classes = await withTensor(pixels, (tensor) => model.classify(tensor));
    const score = (name) => classes.find((one) => one.className === name).probability;
    return { explicit: score('Porn') + score('Hentai'), suggestive: score('Sexy') };
  };
}

async function loadCodeReader() {
  const wasmBinary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return async (jpeg) =>
    (await readBarcodes(jpeg, { formats: ['QRCode'], maxNumberOfSymbols: 1 })).length > 0;
}

/** Resolves to a function from the result of `pixelsOf` to what the models see in it. */
export async function loadModels() {
  // First, since Human starts the WebAssembly backend that the classifier shares.
  const youngestAgeIn = await loadAgeEstimator();
  const classify = await loadClassifier();
  const hasQrCode = await loadCodeReader();
  return async (pixels) => ({
    ...(await classify(pixels.classifier)),
    youngestAge: await youngestAgeIn(pixels.faces),
    qrCode: await hasQrCode(pixels.jpeg),
  });
}
