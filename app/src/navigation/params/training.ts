export type TrainingParams = {
  Training: undefined;
};
