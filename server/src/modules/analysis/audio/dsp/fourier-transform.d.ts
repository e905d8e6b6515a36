declare module 'fourier-transform' {
  /** Magnitudes of the first N/2 bins. The next call with the same N overwrites the result. */
  export default function getMagnitudeSpectrum(input: ArrayLike<number>): Float64Array;
}
