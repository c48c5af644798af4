<?xml version="1.0" encoding="UTF-8"?>
<!-- Compiles the core and the adapter without the Android SDK. It always fails; the check reads its diagnostics. -->
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>

  <parent>
    <groupId>app.functionkeykeyboard</groupId>
    <artifactId>keyboard-parent</artifactId>
    <version>0.1.0</version>
    <relativePath>../../pom.xml</relativePath>
  </parent>

  <artifactId>keyboard-adapter-check</artifactId>

  <build>
    <plugins>
      <plugin>
        <groupId>org.jetbrains.kotlin</groupId>
        <artifactId>kotlin-maven-plugin</artifactId>
        <configuration>
          <args combine.children="append">
            <arg>-Xrender-internal-diagnostic-names</arg>
          </args>
          <sourceDirs>
            <sourceDir>../../modules/keyboard/core/src/main/kotlin</sourceDir>
            <sourceDir>../../modules/keyboard/android/src/main/kotlin</sourceDir>
            <sourceDir>seeded</sourceDir>
          </sourceDirs>
        </configuration>
      </plugin>
    </plugins>
  </build>
</project>
