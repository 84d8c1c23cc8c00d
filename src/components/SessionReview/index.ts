export { CrankshaftReview } from './CrankshaftReview';
export { RunoutReview } from './RunoutReview';
