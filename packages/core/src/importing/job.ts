import { countOf, formatCount } from '../text';
import { fileKindOf } from './fileKinds';
import { rowsIn, validRowsIn, type ImportPlan } from './plan';
import { placeOfRemark } from './preview';

export interface ImportJob {
  id: string;
  source: 'csv' | 'pdf' | 'dropbox' | 'files';
  rowsTotal: number;
  rowsOk: number;
  errors: string[];
  state: 'preview' | 'done' | 'failed';
}

export function jobSourceOf(files: readonly { name: string }[]): ImportJob['source'] {
  if (files.every(({ name }) => fileKindOf(name) === 'sheet')) return 'csv';
  return files.every(({ name }) => fileKindOf(name) === 'pdf') ? 'pdf' : 'files';
}

export function describeJob(
  job: Pick<ImportJob, 'id' | 'source' | 'state'>,
  plan: ImportPlan | null,
): ImportJob {
  return {
    ...job,
    rowsTotal: plan ? rowsIn(plan) : 0,
    rowsOk: plan ? validRowsIn(plan) : 0,
    errors: plan?.errors.map((error) => `${placeOfRemark(error, true)}: ${error.message}`) ?? [],
  };
}

/** "2 valid rows of 3" */
export const jobSummary = ({ source, rowsOk, rowsTotal }: ImportJob) =>
  `${countOf(rowsOk, source === 'csv' ? 'valid row' : 'valid song')} of ${formatCount(rowsTotal)}`;
