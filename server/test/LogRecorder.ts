/** A `logDestination` that keeps the lines. */
export class LogRecorder {
  lines = [];

  write(line) {
    this.lines.push(line);
  }
}
