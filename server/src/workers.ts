import type { Dependencies } from './dependencies.js';
import { analyseScan } from './modules/analysis/analysis.job.js';
import { failScan } from './modules/analysis/analysis.service.js';
import { generateFirstGuide } from './modules/guides/guides.job.js';

export function startWorkers(dependencies: Dependencies): void {
  const { config, db, jobQueue } = dependencies;

  jobQueue.startWorker('analyse-scan', config.ANALYSIS_CONCURRENCY, (job) =>
    analyseScan(dependencies, job),
  );
  jobQueue.startWorker('generate-guide', config.GUIDE_CONCURRENCY, (job) =>
    generateFirstGuide(dependencies, job),
  );
  // Receives the analyses whose last attempt threw or expired.
  jobQueue.startWorker('fail-scan', 1, ({ scanId }) =>
    failScan(db, scanId, { errorCode: 'model_unavailable' }),
  );
}
