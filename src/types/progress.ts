/** How far a job has come, in files. */
export interface Progress {
  done: number;
  total: number;
}
