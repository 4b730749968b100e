<!doctype html>
<html lang="en">
  <title>Single sign-on complete</title>
</html>
