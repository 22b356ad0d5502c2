/** A page of HTML that needs no other file, and its paper's size in points. */
export interface Printout {
  html: string;
  width: number;
  height: number;
}

/** Each opens a dialog of the system's. It rejects on a failure, but not when the user cancels. */
export interface Printing {
  print(printout: Printout): Promise<void>;
  /** Null in a browser, whose print dialog saves a PDF itself. */
  savePdf: ((printout: Printout) => Promise<void>) | null;
}
