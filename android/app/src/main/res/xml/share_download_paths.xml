<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the paths of react-native-share's FileProvider. Recordings are in the internal cache; view-shot uses either cache. -->
<paths>
    <cache-path name="internal_cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
