import { phone } from './phone';

// All that the storage adapters need. The page tests use React Native itself.
export const Platform = {
  get OS() {
    return phone.os;
  },
};
