// Hermes reads the source of a typed array by its `length`, so an iterator or a `Set` gives an empty array.
const TypedArray = Object.getPrototypeOf(Uint32Array);
const createFromSource = TypedArray.from;

TypedArray.from = function (source, ...otherArguments) {
    return createFromSource.call(this, source.length === undefined ? [] : source, ...otherArguments);
};
