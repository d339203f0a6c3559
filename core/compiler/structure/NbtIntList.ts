import { NbtList, NbtType, type DataOutput } from 'deepslate/nbt';

/**
 * A write-only list of ints for a little-endian file. It copies the bytes of `values`, which are little-endian on
 * every phone, whereas `NbtList` makes three calls for each element.
 */
export class NbtIntList extends NbtList {
    private readonly values: Int32Array;

    constructor(values: Int32Array) {
        super();
        this.values = values;
    }

    override toBytes(output: DataOutput): void {
        const { buffer, byteOffset, byteLength, length } = this.values;
        output.writeByte(NbtType.Int);
        output.writeInt(length);
        output.writeBytes(new Uint8Array(buffer, byteOffset, byteLength));
    }
}
