import { useService } from '../core';
import { trainingWritesOf, type TrainingWrites } from './writes';

export * from './resources';

export const useTrainingWrites = (): TrainingWrites => useService(trainingWritesOf);
