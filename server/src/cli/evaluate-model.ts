import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { configSchema, parseConfig } from '../config.js';
import { ModelClient } from '../infrastructure/model-client.js';
import { evaluatePhoto } from '../modules/evaluation/evaluate-photo.js';
import {
  formatEvaluationReport,
  type LabelledEvaluation,
} from '../modules/evaluation/evaluation-report.js';
import { listLabelledPhotos } from '../modules/evaluation/labelled-photos.js';
import { runCommand, StartupError } from '../startup-error.js';

const modelConfigSchema = configSchema.pick({
  MODEL_BASE_URL: true,
  MODEL_NAME: true,
  MODEL_API_KEY: true,
  MODEL_TIMEOUT_MS: true,
});

await runCommand(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) throw new StartupError('Usage: npm run evaluate-model -- <directory>');

  // npm runs a script in server/, and keeps the directory that it was called from in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const config = parseConfig(modelConfigSchema, process.env);
  const modelClient = new ModelClient(config);
  const photos = await listLabelledPhotos(directory);

  const evaluations: LabelledEvaluation[] = [];
  for (const { relativePath, component, label } of photos) {
    const evaluation = await evaluatePhoto(
      modelClient,
      component,
      await readFile(path.join(directory, relativePath)),
    );
    evaluations.push({ ...evaluation, label });
    const reason = evaluation.errorMessage ? ` (${evaluation.errorMessage})` : '';
    console.error(
      `[${evaluations.length}/${photos.length}] ${relativePath}: ${evaluation.outcome}${reason}`,
    );
  }

  console.log(`Model: ${config.MODEL_NAME}\n\n${formatEvaluationReport(evaluations)}`);
  if (evaluations.every(({ latencyMs }) => latencyMs === null)) {
    throw new StartupError(
      'No photo got a valid reply from the model. The line for each photo gives the reason.',
    );
  }
});
