/** A request for training, as this device keeps it. */
export interface TrainingRequest {
  id: string;
  /** As in 2027-03-15. */
  preferredDate: string | null;
  topic: string;
  /** Once it is sent, where the reply will go. */
  contact: string;
  status: 'draft' | 'sent' | 'failed';
}
