<!doctype html>
<title>Adapter contract</title>
<script type="module">
  import { createAdapters } from '../../src/platform/adapters';
  import { cases } from './cases';

  window.runCase = (name) => cases[name].run(createAdapters(), (bytes) => new Blob([bytes]));
</script>
