/** A growing list of 32-bit integers, outside the heap and at half the size of an array's. */
export class IntList {
  private values = new Int32Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      // The spare half is never written to, so it takes no resident memory.
      const roomier = new Int32Array(this.length * 2);
      roomier.set(this.values);
      this.values = roomier;
    }
    this.values[this.length++] = value;
  }

  filled(): Int32Array {
    return this.values.subarray(0, this.length);
  }
}
